import {
  addCalendarDays,
  formatCalendarDate,
  parseCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { formatWeekdayDate } from '../../utils/formatDates';
import { DateTimePrompt } from '../common/DateTimePrompt';

export function DueDateField({ form: { values, setFieldValue } }) {
  const calendar = useCalendar();
  const [isPicking, setIsPicking] = useState(false);
  const { dueDate } = values;
  const { today } = calendar;
  const tomorrow = addCalendarDays(today, 1);
  const isCustomDate = ![null, today, tomorrow].includes(dueDate);
  const setDueDate = (date) => setFieldValue('dueDate', date);
  const toggleDueDate = (date) => setDueDate(date === dueDate ? null : date);

  return (
    <>
      <SectionHeader
        title="Due date"
        action={
          dueDate && (
            <TextButton
              label="Clear"
              accessibilityLabel="Clear due date"
              onPress={() => setDueDate(null)}
            />
          )
        }
      />
      <ChipGroup style={styles.chips}>
        <Chip label="Today" isSelected={dueDate === today} onPress={() => toggleDueDate(today)} />
        <Chip
          label="Tomorrow"
          isSelected={dueDate === tomorrow}
          onPress={() => toggleDueDate(tomorrow)}
        />
        <Chip
          icon="calendar"
          label={isCustomDate ? formatWeekdayDate(dueDate, calendar) : 'Pick a date'}
          isSelected={isCustomDate}
          onPress={() => setIsPicking(true)}
        />
      </ChipGroup>
      {isPicking && (
        <DateTimePrompt
          title="Due date"
          mode="date"
          initialValue={parseCalendarDate(dueDate ?? today)}
          onSelect={(date) => setDueDate(formatCalendarDate(date))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.sm },
});
