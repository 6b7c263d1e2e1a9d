import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Has the props of the native picker, which renders nothing in a browser. */
export function BrowserDateTimePicker({ mode, value, themeVariant, onValueChange }) {
  const pattern = INPUT_PATTERNS[mode];

  function handleChange(event) {
    if (event.target.value) onValueChange(event, parse(event.target.value, pattern, value));
  }

  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={format(value, pattern)}
      onChange={handleChange}
      style={{
        padding: 14,
        border: '1px solid',
        borderRadius: 14,
        font: '18px system-ui',
        colorScheme: themeVariant,
      }}
    />
  );
}
