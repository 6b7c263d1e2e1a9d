import { WALL_SLOT_COUNT } from '@focus-buddy-do/functions/domain/wall';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';

function getStatusText({ isOffline, hasSelection, hungCount, trayCount }) {
  const isFull = hungCount === WALL_SLOT_COUNT;
  if (isOffline) return { title: "You're offline", hint: 'Reconnect to rearrange.' };
  if (hasSelection) return { title: 'Tap a spot', hint: 'A taken spot swaps posters.' };
  if (trayCount === 0) {
    return {
      title: isFull ? 'Your wall is full' : `${hungCount} of ${WALL_SLOT_COUNT} spots filled`,
      hint: 'Drag to rearrange. Hold a poster to take it down.',
    };
  }
  return isFull
    ? { title: 'Your wall is full', hint: 'Drag to swap. Hold a poster to take it down.' }
    : { title: 'Ready to hang', hint: 'Drag to a spot. Hold a poster to take it down.' };
}

export function TrayStatus({ onCancelSelection, ...status }) {
  const styles = useStyles();
  const { title, hint } = getStatusText(status);
  return (
    <View style={[styles.status, status.isOffline && styles.offlineStatus]}>
      {status.isOffline && <Icon name="wifiOff" size={18} />}
      <View accessible style={styles.text}>
        <Text
          variant="callout"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="badge"
          weight="medium"
          color="textMuted"
          numberOfLines={status.isOffline ? 1 : 2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {hint}
        </Text>
      </View>
      {status.hasSelection && (
        <IconButton label="Cancel" icon="x" background="surfaceMuted" onPress={onCancelSelection} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  offlineStatus: {
    gap: 10,
    marginVertical: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));
