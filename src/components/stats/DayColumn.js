import { View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Text } from '../../ui/Text';
import { formatLongDate, formatWeekdayInitial } from '../../utils/formatDates';

/** `children` above the weekday initial of `date`. A screen reader receives `valueText` instead. */
export function DayColumn({ date, valueText, color, todayColor, style, children }) {
  const calendar = useCalendar();
  const isToday = date === calendar.today;
  return (
    <View accessible aria-label={`${formatLongDate(date, calendar)}: ${valueText}`} style={style}>
      {children}
      <Text
        variant="caption"
        weight={isToday ? 'extrabold' : 'medium'}
        color={isToday ? todayColor : color}
      >
        {formatWeekdayInitial(date)}
      </Text>
    </View>
  );
}
