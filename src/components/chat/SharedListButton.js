import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useListOrCopy } from '../../hooks/useLists';
import { HeaderPill } from '../../ui/HeaderPill';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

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
  const text = width / fontScale < MIN_WIDTH_FOR_FULL_LABEL ? 'List' : label;
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
      style={styles.target}
    >
      <HeaderPill text={text} color="primary" style={styles.pill}>
        <Icon name="listChecks" size={16} color="primary" />
      </HeaderPill>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  pill: { backgroundColor: colors.primarySoft },
}));
