import { formatCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { StyleSheet } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { PersonRow } from '../../ui/PersonRow';
import { Text } from '../../ui/Text';
import { formatShortDate } from '../../utils/formatDates';

export function BlockedUserRow({ blockedUser, isDisabled, onUnblock }) {
  const calendar = useCalendar();
  const { displayName, blockedAt } = blockedUser;
  const button = (
    <Button
      isCompact
      variant="soft"
      label="Unblock"
      accessibilityLabel={`Unblock ${displayName}`}
      disabled={isDisabled}
      onPress={onUnblock}
    />
  );
  return (
    <PersonRow
      avatar={<Avatar person={blockedUser} size={42} />}
      button={button}
      style={styles.row}
    >
      <Text variant="row" align="left" numberOfLines={2}>
        {displayName}
      </Text>
      <Text variant="caption" color="textMuted">
        Blocked {formatShortDate(formatCalendarDate(blockedAt), calendar)}
      </Text>
    </PersonRow>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14 },
});
