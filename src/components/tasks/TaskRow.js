import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useUserId } from '../../hooks/useSession';
import { useTaskDetails } from '../../hooks/useTaskDetails';
import { useTaskActions } from '../../hooks/useTasks';
import { Checkbox } from '../../ui/Checkbox';
import { IconButton } from '../../ui/IconButton';
import { RewardBadge } from '../../ui/RewardBadge';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { TaskDetails } from './TaskDetails';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

// A screen reader user has to navigate to the toast first.
const SCREEN_READER_DELETE_OPTIONS = { undoDurationMs: 30_000 };

function StarButton({ task }) {
  const { updateTask } = useTaskActions();
  return (
    <IconButton
      icon="star"
      label={`${task.important ? 'Unstar' : 'Star'} ${task.title}`}
      color={task.important ? 'reward' : 'borderStrong'}
      isFilled={task.important}
      onPress={() => updateTask(task.id, { important: !task.important })}
    />
  );
}

function EarnedReward({ task }) {
  const isEarner = useUserId() === task.rewardedUserId;
  return (
    isEarner &&
    task.rewardAmount > 0 && <RewardBadge amount={task.rewardAmount} style={styles.reward} />
  );
}

/**
 * `showsList` and `hidesDueDate` adapt the details line to views that span lists. `snippet` is the
 * excerpt that matched a search.
 */
export const TaskRow = memo(function TaskRow({ task, snippet, showsList, hidesDueDate }) {
  const navigation = useNavigation();
  const { completeTask, reopenTask, deleteTask } = useTaskActions();
  const details = useTaskDetails(task, { showsList, hidesDueDate });

  return (
    <SwipeToDelete itemId={task.id} onDelete={deleteTask} style={styles.row}>
      <Checkbox
        label={task.title}
        isChecked={task.done}
        onChange={(isDone) => (isDone ? completeTask(task.id) : reopenTask(task.id))}
      />
      <Touchable
        label={[`Edit ${task.title}`, snippet, ...details.map(({ text }) => text)]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => deleteTask(task.id, SCREEN_READER_DELETE_OPTIONS)}
        onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
        style={styles.body}
      >
        <Text
          variant="row"
          color={task.done ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={task.done && styles.doneTitle}
        >
          {task.title}
        </Text>
        {snippet && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {snippet}
          </Text>
        )}
        <TaskDetails details={details} />
      </Touchable>
      {task.done ? <EarnedReward task={task} /> : <StarButton task={task} />}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  body: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingRight: SPACING.xs,
  },
  doneTitle: { marginRight: SPACING.sm, textDecorationLine: 'line-through' },
  reward: { marginRight: SPACING.md },
});
