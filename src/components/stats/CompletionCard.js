import { useState } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useCalendar } from '../../hooks/useCalendar';
import { Text } from '../../ui/Text';
import { formatWeekdayDate } from '../../utils/formatDates';
import { getAverageRate } from '../../utils/statistics';
import { ChartCard } from './ChartCard';
import { CompletionChart } from './CompletionChart';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const formatRate = (rate) => `${Math.round(rate * 100)}%`;

function describePoint({ date, doneCount, dueCount, dailyGoal, rate }, calendar) {
  const counts = `${doneCount} of ${Math.max(dailyGoal, dueCount)} done`;
  return [formatWeekdayDate(date, calendar), counts, formatRate(rate)].join(' · ');
}

export function CompletionCard({ points }) {
  const calendar = useCalendar();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedPoint = points[selectedIndex];
  const announcedPoint = selectedPoint ?? points.at(-1);

  function selectIndex(index) {
    setSelectedIndex(clamp(index, 0, points.length - 1));
  }

  function moveSelection({ nativeEvent: { actionName } }) {
    selectIndex(points.indexOf(announcedPoint) + (actionName === 'increment' ? 1 : -1));
  }

  return (
    <ChartCard
      title="Completion rate"
      subtitle="Last 30 days"
      valueText={formatRate(getAverageRate(points))}
    >
      {/* iOS derives its adjustable trait from this role only, not from `role="slider"`. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Completion rate by day"
        aria-valuetext={describePoint(announcedPoint, calendar)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveSelection}
      >
        <CompletionChart points={points} selectedIndex={selectedIndex} onSelect={selectIndex} />
      </View>
      {selectedPoint && (
        <Text variant="caption" weight="bold" color="primary" align="center">
          {describePoint(selectedPoint, calendar)}
        </Text>
      )}
    </ChartCard>
  );
}
