import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import {
  filterTimezoneOptions,
  formatUtcOffset,
  listTimezoneOptions,
} from '../../utils/timezoneOptions';

export function TimezoneSheet({ selectedTimezone, onSelect, onClose }) {
  const { deviceTimezone } = useCalendar();
  const [query, setQuery] = useState('');
  const allOptions = useMemo(() => listTimezoneOptions(deviceTimezone), [deviceTimezone]);
  const options = filterTimezoneOptions(allOptions, query);

  function renderOption({ item: { timezone, city, description }, index }) {
    const isSelected = timezone === selectedTimezone;
    return (
      <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
        <Row
          role="radio"
          aria-checked={isSelected}
          label={city}
          description={description}
          value={formatUtcOffset(timezone)}
          trailing={isSelected && <Icon name="check" color="primary" />}
          onPress={() => onSelect(timezone)}
        />
      </CardSegment>
    );
  }

  return (
    <Sheet
      isFullHeight
      title="Timezone"
      subtitle="Your streak follows the days here."
      onClose={onClose}
    >
      <SearchField label="Search city or country" value={query} onChangeText={setQuery} />
      <FlashList
        data={options}
        renderItem={renderOption}
        keyExtractor={({ timezone }) => timezone}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="sleeping"
            title="No timezone found"
            message="Try the nearest big city or your country."
          />
        }
      />
    </Sheet>
  );
}
