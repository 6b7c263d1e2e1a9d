import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useListOrCopy } from '../../hooks/useLists';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { MAX_CHROME_FONT_SCALE } from '../../ui/typography';

// Below this window width, the full label would leave no room for the partner's name.
const MIN_WIDTH_FOR_FULL_LABEL = 360;

/** Opens the shared list, or the user's private copy once the match has ended. */
export function SharedListButton({ listId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const list = useListOrCopy(listId);
  if (!list) return null;

  const label = list.isShared ? 'Shared list' : 'Your list';
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="listChecks" size={16} color="primary" />
        <Text
          variant="callout"
          weight="bold"
          color="primary"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'List' : label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primarySoft,
  },
}));
