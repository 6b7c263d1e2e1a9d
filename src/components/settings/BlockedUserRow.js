import { formatCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatShortDate } from '../../utils/formatDates';

export function BlockedUserRow({ blockedUser, isDisabled, onUnblock }) {
  const calendar = useCalendar();
  const { displayName, blockedAt } = blockedUser;
  return (
    <View style={styles.row}>
      <Avatar person={blockedUser} size={42} />
      <View style={styles.text}>
        <Text variant="row" align="left" numberOfLines={2}>
          {displayName}
        </Text>
        <Text variant="caption" color="textMuted">
          Blocked {formatShortDate(formatCalendarDate(blockedAt), calendar)}
        </Text>
      </View>
      <Button
        isCompact
        variant="soft"
        label="Unblock"
        accessibilityLabel={`Unblock ${displayName}`}
        disabled={isDisabled}
        onPress={onUnblock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
});
