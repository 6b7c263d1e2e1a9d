import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { useDailyGoal } from '../../hooks/useDailyGoal';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/breakpoints';
import { Card } from '../../ui/Card';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import { formatLongDate } from '../../utils/formatDates';
import { TimerIconButton } from '../timer/TimerIconButton';

function getGoalText(doneCount, dailyGoal) {
  const remainingCount = dailyGoal - doneCount;
  if (remainingCount <= 0) return { headline: 'Goal reached', caption: 'The rest is a bonus' };
  if (doneCount === 0) return { headline: 'Start with one', caption: 'Any small task counts' };
  return {
    headline: `${remainingCount === 1 ? 'One' : remainingCount} more to go`,
    caption: "to reach today's goal",
  };
}

const GoalCard = memo(function GoalCard({ doneCount, dailyGoal }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const calendar = useCalendar();
  const { headline, caption } = getGoalText(doneCount, dailyGoal);
  const ringText = `${doneCount}/${dailyGoal}`;
  const summary = (
    <View style={isLargeText ? styles.fullWidthSummary : styles.summary}>
      <Text variant="caption" color="onHeroMuted">
        {formatLongDate(calendar.today, calendar)}
      </Text>
      <Text
        variant={isNarrow ? 'row' : 'heading'}
        weight="extrabold"
        color="onHero"
        maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
      >
        {headline}
      </Text>
      <Text variant={isNarrow ? 'caption' : 'callout'} color="onHeroMuted">
        {caption}
      </Text>
    </View>
  );

  return (
    <Card
      variant="hero"
      style={[styles.card, isNarrow && styles.narrowCard, isLargeText && styles.wrappingCard]}
    >
      <View accessible aria-label={`Daily goal: ${doneCount} of ${dailyGoal} done`}>
        <ProgressRing
          progress={doneCount / dailyGoal}
          size={isNarrow ? 60 : 80}
          strokeWidth={isNarrow ? 7 : 9}
        >
          <Text
            variant={isNarrow || ringText.length > 4 ? 'callout' : 'heading'}
            weight="extrabold"
            color="onHero"
            allowFontScaling={false}
          >
            {ringText}
          </Text>
        </ProgressRing>
      </View>
      {!isLargeText && summary}
      <TimerIconButton
        icon="play"
        label="Focus on a task"
        onPress={() => navigation.navigate('Focus')}
        style={styles.playButton}
      />
      {isLargeText && summary}
    </Card>
  );
});

export function DailyGoalCard() {
  const { doneCount, dailyGoal } = useDailyGoal();
  // Tasks are completed on screens that cover this card, so it updates after their frame.
  return <GoalCard doneCount={useDeferredValue(doneCount)} dailyGoal={dailyGoal} />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  narrowCard: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  wrappingCard: { flexWrap: 'wrap', justifyContent: 'space-between' },
  fullWidthSummary: { width: '100%' },
  summary: { flex: 1, marginLeft: SPACING.xs, marginRight: -SPACING.sm },
  playButton: { borderRadius: RADIUS.pill },
});
