import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { useSyncActions } from '../../hooks/useSync';
import { useTaskActions, useTaskOrCopy } from '../../hooks/useTasks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SPACING } from '../../ui/theme';
import {
  getTaskChanges,
  getTaskFormValues,
  removeBlankSteps,
  taskFormSchema,
} from '../../utils/taskForm';
import { FormExitGuard } from '../common/FormExitGuard';
import { DueDateField } from './DueDateField';
import { StepsField } from './StepsField';
import { TaskOptionsCard } from './TaskOptionsCard';
import { TaskTextCard } from './TaskTextCard';

const HEADER_PROPS = { title: 'Edit task', backIcon: 'x', backLabel: 'Close' };

/** `task` becomes undefined if the task is deleted while the form is open. */
function TaskForm({ initialValues, task, onClose }) {
  const { updateTask, deleteTask } = useTaskActions();
  const { saveAsNewTask } = useSyncActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const isDeletedElsewhere = !task && !isFinished;
  const form = useForm({ initialValues, schema: taskFormSchema, onSubmit: saveTask });
  const changes = getTaskChanges(initialValues, form.values);
  const hasChanges = Object.keys(changes).length > 0;

  async function saveTask(values) {
    if (!task) await saveAsNewTask(removeBlankSteps(values));
    else if (hasChanges) await updateTask(task.id, changes);
    setIsFinished(true);
  }

  function confirmDeletion() {
    setIsConfirmingDeletion(false);
    setIsFinished(true);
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
  const footer = (
    <Button
      label={isDeletedElsewhere ? 'Save as new task' : 'Save'}
      isBusy={form.isSubmitting || isFinished}
      onPress={form.submitForm}
    />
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
      <TaskTextCard form={form} />
      <DueDateField form={form} />
      <TaskOptionsCard form={form} />
      <StepsField form={form} />
      <FormExitGuard hasChanges={hasChanges} isFinished={isFinished} />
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

  if (initialValues)
    return <TaskForm initialValues={initialValues} task={task} onClose={navigation.goBack} />;
  return (
    <Screen header={<ScreenHeader {...HEADER_PROPS} onBack={navigation.goBack} />}>
      <EmptyState
        illustration="sleeping"
        title="This task was deleted"
        message="There is nothing left to do here."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
