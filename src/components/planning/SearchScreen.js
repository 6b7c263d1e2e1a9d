import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/theme';
import { useBottomPadding } from '../../ui/useBottomPadding';
import { TimerBar } from '../timer/TimerBar';
import { SearchResults } from './SearchResults';

function SearchContent({ onBack }) {
  const [text, setText] = useState('');
  return (
    <>
      <View style={styles.header}>
        <IconButton icon="chevronLeft" label="Back" onPress={onBack} />
        <SearchField
          autoFocus
          label="Search tasks"
          value={text}
          onChangeText={setText}
          style={styles.field}
        />
      </View>
      <SearchResults query={text.trim()} />
    </>
  );
}

export function SearchScreen({ navigation }) {
  const { paddingBottom } = useBottomPadding();
  return (
    <Screen contentStyle={{ paddingBottom }}>
      <SearchContent onBack={() => navigation.goBack()} />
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
