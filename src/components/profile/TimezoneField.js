import { useState } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { FieldError } from '../../ui/FieldError';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { formatUtcOffset, getTimezoneCity } from '../../utils/timezoneOptions';
import { TimezoneSheet } from './TimezoneSheet';

export function TimezoneField({ timezone, error, onChange }) {
  const { deviceTimezone } = useCalendar();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectTimezone(newTimezone) {
    onChange(newTimezone);
    setIsChoosing(false);
  }

  return (
    <>
      <SectionHeader title="Timezone" />
      <RowGroup>
        <Row
          icon="globe"
          label={getTimezoneCity(timezone)}
          aria-label={`Timezone, ${getTimezoneCity(timezone)}`}
          description={timezone === deviceTimezone ? 'From your phone' : undefined}
          value={formatUtcOffset(timezone)}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      <FieldError message={error} />
      {isChoosing && (
        <TimezoneSheet
          selectedTimezone={timezone}
          onSelect={selectTimezone}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
