import { getDayDifference } from '@focus-buddy-do/functions/domain/calendarDates';
import { memo } from 'react';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { formatRelativeDate, formatWeekdayDate } from '../../utils/formatDates';

export const DaySeparator = memo(function DaySeparator({ date }) {
  const styles = useStyles();
  const calendar = useCalendar();
  const today = calendar.deviceToday;
  const formatDate = getDayDifference(today, date) > 1 ? formatWeekdayDate : formatRelativeDate;
  return (
    <View style={styles.separator}>
      <Text role="heading" variant="caption" weight="bold" color="textMuted">
        {formatDate(date, { ...calendar, today })}
      </Text>
    </View>
  );
});

export const UnreadSeparator = memo(function UnreadSeparator() {
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight="bold" color="primary">
        New messages
      </Text>
      <View style={styles.line} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  line: { flex: 1, height: 1, opacity: 0.5, backgroundColor: colors.brand },
}));
