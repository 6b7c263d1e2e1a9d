import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

export function ChipGroup({ style, ...props }) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
