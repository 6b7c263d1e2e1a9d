import { StyleSheet, View } from 'react-native';
import { Illustration } from './artwork/Illustration';
import { useIsShortScreen } from './breakpoints';
import { Text } from './Text';
import { SPACING } from './theme';

/** An illustration, a headline and a sentence. `children` are its actions. */
export function EmptyState({ illustration = 'checklist', title, message, isCompact, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.container}>
      <Illustration name={illustration} width={isCompact || isShortScreen ? 160 : 248} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: SPACING.xl,
  },
  message: { maxWidth: 290, marginBottom: SPACING.sm },
});
