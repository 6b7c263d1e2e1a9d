import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useStreak } from '../../hooks/useStreak';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/breakpoints';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACING } from '../../ui/theme';
import { formatCount, formatNumber } from '../../utils/formatNumbers';
import { DayColumn } from './DayColumn';

// In a narrow window, a longer streak wraps at the title size.
const MAX_LARGE_TEXT_STREAK = 99;

function StreakDay({ date, countsForStreak }) {
  const styles = useStyles();
  const isToday = date === useCalendar().today;
  return (
    <DayColumn
      date={date}
      valueText={countsForStreak ? 'counted' : 'not counted'}
      color="onHeroMuted"
      todayColor="onHero"
      style={styles.day}
    >
      <View
        style={[styles.mark, isToday && styles.todayMark, countsForStreak && styles.countedMark]}
      >
        {countsForStreak && <Icon name="check" size={17} color="onReward" strokeWidth={2.5} />}
      </View>
    </DayColumn>
  );
}

export function StreakCard({ days }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const { currentStreak, bestStreak } = useStreak();
  const streakText = formatCount(currentStreak, 'day');

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.summary}>
        <Icon name="flame" size={40} color="flame" isFilled={currentStreak > 0} />
        <View accessible aria-label={`Current streak: ${streakText}`} style={styles.currentStreak}>
          <Text
            variant={isNarrowScreen && currentStreak > MAX_LARGE_TEXT_STREAK ? 'heading' : 'title'}
            color="onHero"
          >
            {streakText}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            Current streak
          </Text>
        </View>
        <View
          accessible
          aria-label={`Best streak: ${formatCount(bestStreak, 'day')}`}
          style={isLargeText ? styles.bestStreakLine : styles.bestStreak}
        >
          <Text variant="heading" color="onHero" align="right">
            {formatNumber(bestStreak)}
          </Text>
          <Text variant="caption" color="onHeroMuted" align="right">
            Best streak
          </Text>
        </View>
      </View>
      <View style={styles.days}>
        {days.map((day) => (
          <StreakDay key={day.date} {...day} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  currentStreak: { flex: 1 },
  bestStreak: { maxWidth: '35%', alignSelf: 'flex-end' },
  bestStreakLine: {
    width: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: '12.5%', alignItems: 'center', gap: SPACING.xs },
  mark: {
    width: '100%',
    maxWidth: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.heroRaised,
  },
  todayMark: { borderWidth: 2, borderColor: colors.reward },
  countedMark: { backgroundColor: colors.reward },
}));
