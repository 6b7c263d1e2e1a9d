import { Icon } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** A single choice among `options` (`{value, label, icon?}`). Choosing also calls `onClose`. */
export function OptionSheet({ title, options, selectedValue, onSelect, onClose }) {
  function selectOption(value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, label, icon }) => (
          <Row
            key={String(value)}
            role="radio"
            aria-checked={value === selectedValue}
            icon={icon}
            label={label}
            trailing={value === selectedValue && <Icon name="check" color="primary" />}
            onPress={() => selectOption(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
