import { useNavigation } from '@react-navigation/native';
import { BlockIcon } from '../../ui/artwork/BlockIcon';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const EARN_BLOCKS_MESSAGE = 'Complete tasks to earn Blocks';

export function EarnBlocksLink() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      label={EARN_BLOCKS_MESSAGE}
      onPress={() => navigation.navigate('Todo')}
      style={styles.link}
    >
      <BlockIcon />
      <Text variant="callout" weight="semibold" color="rewardText" style={styles.text}>
        {EARN_BLOCKS_MESSAGE}
      </Text>
      <Icon name="chevronRight" size={18} color="rewardText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.rewardSoft,
  },
  text: { flex: 1 },
}));
