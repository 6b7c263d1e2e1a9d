import { addCalendarDays } from '@focus-buddy-do/functions/domain/calendarDates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { useCalendar } from '../../hooks/useCalendar';
import { useTheme } from '../../ui/theme';
import { FONT_FAMILIES } from '../../ui/typography';
import { formatShortDate } from '../../utils/formatDates';
import { CHART_DAY_COUNT } from '../../utils/statistics';

const CHART_HEIGHT = 130;
const PLOT = { left: 38, right: 7, top: 8, bottom: 104 };
const GRID_RATES = [0, 0.5, 1];
const OLDEST_AGE_DAYS = CHART_DAY_COUNT - 1;
const MIDDLE_AGE_DAYS = 14;

const getY = (rate) => PLOT.bottom - rate * (PLOT.bottom - PLOT.top);

// With a year, adjacent axis labels overlap in a narrow window.
const formatDateWithoutYear = (date, calendar) =>
  formatShortDate(date, { ...calendar, today: date });

function Axes({ getX }) {
  const { colors } = useTheme();
  const calendar = useCalendar();
  const formatAge = (ageDays) =>
    formatDateWithoutYear(addCalendarDays(calendar.today, -ageDays), calendar);
  const dateLabels = [
    { ageDays: OLDEST_AGE_DAYS, textAnchor: 'start', text: formatAge(OLDEST_AGE_DAYS) },
    { ageDays: MIDDLE_AGE_DAYS, textAnchor: 'middle', text: formatAge(MIDDLE_AGE_DAYS) },
    { ageDays: 0, textAnchor: 'end', text: 'Today' },
  ];

  return (
    <G fill={colors.textMuted} fontFamily={FONT_FAMILIES.medium} fontSize={12}>
      {GRID_RATES.map((rate) => (
        <G key={rate}>
          <Line
            x1={PLOT.left}
            x2={getX(0)}
            y1={getY(rate)}
            y2={getY(rate)}
            stroke={colors.border}
          />
          <SvgText x={0} y={getY(rate) + 4}>{`${rate * 100}%`}</SvgText>
        </G>
      ))}
      {dateLabels.map(({ ageDays, textAnchor, text }) => (
        <SvgText key={ageDays} x={getX(ageDays)} y={CHART_HEIGHT - 5} textAnchor={textAnchor}>
          {text}
        </SvgText>
      ))}
    </G>
  );
}

function RateLine({ points, selectedIndex, getX }) {
  const { colors } = useTheme();
  const coordinates = points.map(({ rate }, index) => [
    getX(points.length - 1 - index),
    getY(rate),
  ]);
  const [markerX, markerY] = coordinates[selectedIndex] ?? coordinates.at(-1);
  const area = [[coordinates[0][0], PLOT.bottom], ...coordinates, [getX(0), PLOT.bottom]];

  return (
    <G>
      <Polygon points={area.join(' ')} fill={colors.brand} fillOpacity={0.16} />
      <Polyline
        points={coordinates.join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {selectedIndex !== null && (
        <Line
          x1={markerX}
          x2={markerX}
          y1={PLOT.top}
          y2={PLOT.bottom}
          stroke={colors.primary}
          strokeDasharray="3 3"
        />
      )}
      <Circle
        cx={markerX}
        cy={markerY}
        r={5.5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </G>
  );
}

/** `points` end with today. A tap or a horizontal drag calls `onSelect` with the nearest index. */
export function CompletionChart({ points, selectedIndex, onSelect }) {
  const [width, setWidth] = useState(0);
  const dayWidth = (width - PLOT.left - PLOT.right) / OLDEST_AGE_DAYS;
  const getX = (ageDays) => width - PLOT.right - ageDays * dayWidth;

  function selectNearestPoint({ x }) {
    onSelect(points.length - 1 - Math.round((getX(0) - x) / dayWidth));
  }

  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).onEnd(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Axes getX={getX} />
            <RateLine points={points} selectedIndex={selectedIndex} getX={getX} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
