import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';

function PickerDialog({ mode, initialValue, onSelect, onClose }) {
  const { DateTimePicker } = useServices();
  const { uses24HourClock } = useCalendar();
  // The Android dialog resets its selection whenever a callback prop changes identity.
  const [pickerProps] = useState({
    mode,
    value: initialValue,
    is24Hour: uses24HourClock,
    onDismiss: onClose,
    onValueChange(event, value) {
      onSelect(value);
      onClose();
    },
  });
  return <DateTimePicker {...pickerProps} />;
}

function PickerSheet({ title, mode, initialValue, onSelect, onClose }) {
  const { DateTimePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);

  function confirmValue() {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        onValueChange={(event, newValue) => setValue(newValue)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label="Done" onPress={confirmValue} />
    </Sheet>
  );
}

/** The platform's picker for a `date` or `time` mode, open while mounted. Values are Dates. */
export const DateTimePrompt = Platform.OS === 'android' ? PickerDialog : PickerSheet;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
