import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRejectedEdits, useSyncActions } from '../../hooks/useSync';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { describeRejectedEdit } from '../../utils/describeEdits';
import { formatCount } from '../../utils/formatNumbers';

// Later edits move up as these are resolved.
const MAX_VISIBLE_EDIT_COUNT = 20;

function RejectedEditCard({ edit }) {
  const { discardEdit, saveAsNewTask } = useSyncActions();
  const { title, details, reason, canSaveAsNewTask } = describeRejectedEdit(edit);
  const recovery = useAsyncAction(() => saveAsNewTask(edit.target));

  return (
    <Card style={styles.card}>
      <Text selectable variant="row">
        {title}
      </Text>
      {details !== '' && (
        <Text selectable variant="callout" color="textMuted">
          {details}
        </Text>
      )}
      <FieldError message={reason} />
      <View style={styles.actions}>
        {canSaveAsNewTask && (
          <Button
            isCompact
            variant="soft"
            label="Save as new task"
            isBusy={recovery.isBusy}
            onPress={recovery.runAction}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="outline"
          label="Discard"
          onPress={() => discardEdit(edit)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

export function RejectedEditsSheet({ onClose }) {
  const rejectedEdits = useRejectedEdits();
  const { retrySave } = useSyncActions();
  return (
    <Sheet
      title={`${formatCount(rejectedEdits.length, 'change')} not saved`}
      subtitle="Nothing is lost until you discard it."
      onClose={onClose}
    >
      {rejectedEdits.slice(0, MAX_VISIBLE_EDIT_COUNT).map((edit) => (
        <RejectedEditCard key={edit.mutation.id} edit={edit} />
      ))}
      <Button label="Retry all" onPress={retrySave} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1 },
});
