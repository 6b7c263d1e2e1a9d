import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Row } from '../../ui/Row';
import { SPACING, useTheme } from '../../ui/theme';

/** A Row that shows progress in place of its chevron while `isBusy`, and `errorMessage` below. */
export function ActionRow({ isBusy, errorMessage, ...props }) {
  const { colors } = useTheme();
  const trailing = isBusy ? <ActivityIndicator color={colors.primary} /> : undefined;
  return (
    <>
      <Row aria-busy={isBusy} trailing={trailing} {...props} />
      {errorMessage && (
        <Banner tone="danger" icon="circleAlert" message={errorMessage} style={styles.error} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});
