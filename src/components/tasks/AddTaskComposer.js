import { ScrollView, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useQuickAdd } from '../../hooks/useQuickAdd';
import { BottomBar } from '../../ui/BottomBar';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { TextInput } from '../../ui/TextInput';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { MAX_BAR_FONT_SCALE } from '../../ui/typography';
import { formatClockTime, formatWeekdayDate, parseTimeOfDay } from '../../utils/formatDates';
import { REPEAT_LABELS } from '../../utils/tasks/repeatLabels';

const CHIP_LABEL_FORMATTERS = {
  dueDate: formatWeekdayDate,
  reminderTime: (time, calendar) => formatClockTime(parseTimeOfDay(time), calendar),
  estimateMin: (minutes) => `${minutes} min`,
  important: () => 'Important',
  repeatRule: (rule) => REPEAT_LABELS[rule],
};

/** `leadingChip` precedes the chips of the recognized parts. Other props go to useQuickAdd. */
export function AddTaskComposer({ placeholder = 'Add a task', leadingChip, ...options }) {
  const styles = useStyles();
  const calendar = useCalendar();
  const { text, hasText, parsed, error, changeText, ignoreKind, submitTask } = useQuickAdd(options);

  function renderPartChip({ kind }) {
    const label = CHIP_LABEL_FORMATTERS[kind](parsed[kind], calendar);
    return (
      <Chip
        key={kind}
        isSelected
        label={label}
        accessibilityLabel={`Remove ${label}`}
        trailingIcon="x"
        onPress={() => ignoreKind(kind)}
      />
    );
  }

  return (
    <BottomBar>
      <View style={styles.inputLine}>
        <View style={styles.field}>
          <Icon name="plus" size={20} color="primary" />
          <TextInput
            label={placeholder}
            placeholder={placeholder}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitTask}
            blurOnSubmit={!hasText}
            enterKeyHint="done"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.input}
          />
        </View>
        {hasText && (
          <IconButton
            icon="arrowUp"
            label="Add task"
            color="onPrimary"
            background="primary"
            disabled={Boolean(error)}
            onPress={submitTask}
          />
        )}
      </View>
      <FieldError message={error} />
      {hasText && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {leadingChip}
          {parsed.parts.map(renderPartChip)}
        </ScrollView>
      )}
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inputLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: 2 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  // The chips scroll to the screen's edges, beyond the padding of BottomBar.
  chipRow: { marginHorizontal: -14 },
  chips: { gap: SPACING.sm, paddingHorizontal: 14 },
  input: { flex: 1, minHeight: 46 },
}));
