import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSyncActions } from '../../hooks/useSync';
import { useTaskForm } from '../../hooks/useTaskForm';
import { useTaskActions, useTaskOrCopy } from '../../hooks/useTasks';
import { useTimerActions } from '../../hooks/useTimer';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextButton } from '../../ui/TextButton';
import { SPACING } from '../../ui/theme';
import { getTaskFormValues, removeBlankSteps } from '../../utils/tasks/taskForm';
import { FormExitGuard } from '../common/FormExitGuard';
import { DueDateField } from './DueDateField';
import { StepsField } from './StepsField';
import { TaskOptionsCard } from './TaskOptionsCard';
import { TaskTextCard } from './TaskTextCard';

const HEADER_PROPS = { title: 'Edit task', backIcon: 'x', backLabel: 'Close' };

/** `task` becomes undefined if the task is deleted while the form is open. */
function TaskForm({ initialValues, task, onClose }) {
  const navigation = useNavigation();
  const { updateTask, completeTask, deleteTask } = useTaskActions();
  const { saveAsNewTask } = useSyncActions();
  const { startSession } = useTimerActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Where the finished form leads: `back` or `focus`.
  const [destination, setDestination] = useState(null);
  const isFinished = destination !== null;
  const isDeletedElsewhere = !task && !isFinished;
  const isTaskOpen = task?.done === false;
  const { form, changes, hasChanges } = useTaskForm({ task, initialValues, onSubmit: saveTask });

  // Navigating from an effect lets FormExitGuard release the screen first.
  useEffect(() => {
    if (destination === 'focus') navigation.replace('Focus');
  }, [destination, navigation]);

  /** `form.submitForm` resolves to this result, or to undefined if the values are invalid. */
  async function saveTask(values) {
    if (!task) await saveAsNewTask(removeBlankSteps(values));
    else if (hasChanges) await updateTask(task.id, changes);
    return true;
  }

  async function saveAndClose() {
    if (await form.submitForm()) setDestination('back');
  }

  async function saveAndFocus() {
    if (!(await form.submitForm())) return;
    startSession(task.id);
    setDestination('focus');
  }

  async function saveAndComplete() {
    if (!(await form.submitForm())) return;
    completeTask(task.id);
    setDestination('back');
  }

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    setDestination('back');
    if (task) deleteTask(task.id);
  }

  const header = (
    <ScreenHeader {...HEADER_PROPS} onBack={onClose}>
      {task && (
        <IconButton
          icon="trash"
          label="Delete task"
          color="danger"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
    </ScreenHeader>
  );
  const isBusy = form.isSubmitting || isFinished;
  const footer = (
    <View style={styles.buttons}>
      {isTaskOpen && (
        <Button label="Focus" variant="soft" icon="play" disabled={isBusy} onPress={saveAndFocus} />
      )}
      <Button
        label={isDeletedElsewhere ? 'Save as new task' : 'Save'}
        isBusy={isBusy}
        onPress={saveAndClose}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      {isDeletedElsewhere && (
        <Banner
          tone="danger"
          icon="circleAlert"
          message="This task was just deleted. Your text is still here."
          style={styles.banner}
        />
      )}
      <TaskTextCard form={form}>
        {isTaskOpen && (
          <TextButton
            label="Mark done"
            icon="check"
            disabled={isBusy}
            onPress={saveAndComplete}
            style={styles.completeButton}
          />
        )}
      </TaskTextCard>
      <DueDateField form={form} />
      <TaskOptionsCard form={form} />
      <StepsField form={form} />
      <FormExitGuard hasChanges={hasChanges && !isFinished} isFinished={destination === 'back'} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this task?"
          message={`“${initialValues.title}” will be removed from the list.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function TaskEditScreen({ navigation, route }) {
  const task = useTaskOrCopy(route.params.taskId);
  const [initialValues, setInitialValues] = useState(null);
  if (task && !initialValues) setInitialValues(getTaskFormValues(task));

  if (initialValues) {
    return <TaskForm initialValues={initialValues} task={task} onClose={navigation.goBack} />;
  }
  return (
    <Screen isScrollable header={<ScreenHeader {...HEADER_PROPS} onBack={navigation.goBack} />}>
      <EmptyState
        illustration="sleeping"
        title="This task was deleted"
        message="There is nothing left to do here."
      >
        <Button label="Go back" variant="soft" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  saveButton: { flex: 1 },
  completeButton: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
  banner: { marginBottom: SPACING.md },
});
