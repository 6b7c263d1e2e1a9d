import { CountBadge } from '../../ui/CountBadge';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function JumpToLatestButton({ unreadCount, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={unreadCount > 0 ? `Jump to latest, ${unreadCount} unread` : 'Jump to latest'}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="arrowDown" size={20} color="primary" />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: 14,
    bottom: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.tile,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px 2px ${colors.shadow}`,
  },
  badge: {
    position: 'absolute',
    top: -14,
    minWidth: 24,
    minHeight: 24,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
