import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';

/** The explanatory sentence under a card. */
export function Footnote({ children }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
