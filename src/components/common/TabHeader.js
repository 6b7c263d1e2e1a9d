import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { BlocksPill } from '../rewards/BlocksPill';
import { StreakPill } from '../rewards/StreakPill';

export function TabHeader({ title }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <StreakPill />
      <BlocksPill />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    zIndex: 1,
  },
  title: { flex: 1 },
});
