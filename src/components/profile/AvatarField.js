import { ActivityIndicator, View } from 'react-native';
import { useAvatarPicker } from '../../hooks/useAvatarPicker';
import { useServices } from '../../hooks/useServices';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { TextButton } from '../../ui/TextButton';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function AvatarField({ person, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { openSettings } = useServices().push;
  const { openPicker, isBusy, isDenied, hasFailed } = useAvatarPicker(onChange);
  return (
    <View style={styles.field}>
      <Touchable
        label={person.avatarUrl ? 'Change photo' : 'Add a photo'}
        aria-busy={isBusy}
        onPress={openPicker}
      >
        <Avatar person={person} isOwn size={104} />
        <View style={styles.cameraBadge}>
          {isBusy ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={20} color="onPrimary" />
          )}
        </View>
      </Touchable>
      {person.avatarUrl && <TextButton label="Remove photo" onPress={() => onChange(null)} />}
      {isDenied && (
        <Banner
          icon="image"
          message="Photo access is off"
          actions={[{ label: 'Open settings', onPress: openSettings }]}
          style={styles.banner}
        />
      )}
      <FieldError message={hasFailed && "That photo couldn't be used. Try another one."} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { alignItems: 'center', gap: SPACING.sm, marginVertical: SPACING.xl },
  banner: { alignSelf: 'stretch', marginTop: SPACING.sm },
  cameraBadge: {
    position: 'absolute',
    right: -8,
    bottom: -4,
    padding: 9,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
