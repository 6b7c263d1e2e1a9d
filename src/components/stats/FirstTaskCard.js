import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';

/** Replaces the completion chart until the account has completed a task. */
export function FirstTaskCard({ onPress }) {
  return (
    <Card isPadded={false} style={styles.card}>
      <EmptyState
        isCompact
        title="Day one starts here"
        message="Finish one task to begin your streak and your completion rate."
      >
        <Button label="Pick a task" onPress={onPress} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg },
});
