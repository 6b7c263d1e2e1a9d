import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';
import { formatCount, formatMinutes } from '../../utils/formatNumbers';
import { ChartCard } from './ChartCard';
import { DayColumn } from './DayColumn';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 6;
// The lower bound of the axis maximum, so that a few minutes do not fill the chart.
const MIN_SCALE_MINUTES = 30;

function FocusBar({ date, focusMinutes, scaleMinutes }) {
  const styles = useStyles();
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * focusMinutes) / scaleMinutes);

  return (
    <DayColumn
      date={date}
      valueText={formatCount(focusMinutes, 'focus minute')}
      color="textMuted"
      todayColor="primary"
      style={styles.column}
    >
      {focusMinutes > 0 && (
        <Text variant="badge" color="textMuted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {focusMinutes}
        </Text>
      )}
      <View style={[styles.bar, focusMinutes > 0 && styles.filledBar, { height }]} />
    </DayColumn>
  );
}

export function FocusWeekCard({ days }) {
  const styles = useStyles();
  const dailyMinutes = days.map(({ focusMinutes }) => focusMinutes);
  const totalMinutes = dailyMinutes.reduce((sum, minutes) => sum + minutes);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...dailyMinutes);
  const subtitle = totalMinutes > 0 ? 'Minutes by day' : 'Start a timer to fill this in';

  return (
    <ChartCard title="Focus this week" subtitle={subtitle} valueText={formatMinutes(totalMinutes)}>
      <View style={styles.columns}>
        {days.map((day) => (
          <FocusBar key={day.date} {...day} scaleMinutes={scaleMinutes} />
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '100%', maxWidth: 30, borderRadius: 8, backgroundColor: colors.surfaceMuted },
  filledBar: { backgroundColor: colors.brand },
}));
