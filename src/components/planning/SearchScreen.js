import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { useBottomPadding } from '../../ui/useBottomPadding';
import { TimerBar } from '../timer/TimerBar';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }) {
  const [text, setText] = useState('');
  const { paddingBottom } = useBottomPadding();

  const header = (
    <View style={styles.header}>
      <IconButton icon="chevronLeft" label="Back" onPress={() => navigation.goBack()} />
      <SearchField
        autoFocus
        label="Search tasks"
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
    </View>
  );
  return (
    <Screen header={header} contentStyle={{ paddingBottom }}>
      <SearchResults query={text.trim()} />
      <TimerBar />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: 5,
    paddingBottom: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.gutter,
  },
  field: { flex: 1 },
});
