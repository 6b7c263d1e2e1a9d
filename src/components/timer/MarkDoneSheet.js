import { StyleSheet, View } from 'react-native';
import { useExpectedReward } from '../../hooks/useExpectedReward';
import { useTaskActions, useTaskOrCopy } from '../../hooks/useTasks';
import { Illustration } from '../../ui/artwork/Illustration';
import { Button } from '../../ui/Button';
import { RewardBadge } from '../../ui/RewardBadge';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MAX_HEADLINE_FONT_SCALE } from '../../ui/typography';
import { formatDuration } from '../../utils/timer/timerText';

/** `task` is the task as it was at the stop; it can be edited, split or deleted afterwards. */
export function MarkDoneSheet({ task, session, onClose }) {
  const { completeTask } = useTaskActions();
  const currentTask = useTaskOrCopy(task.id) ?? task;
  const rewardAmount = useExpectedReward(currentTask);

  function confirmCompletion() {
    completeTask(currentTask.id);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.summary}>
        <Illustration name="checklist" width={184} />
        <Text
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
        >
          Mark task done?
        </Text>
        <Text color="textMuted" align="center" numberOfLines={5}>
          You spent {formatDuration(session.accumulatedSec)} on “{currentTask.title}”.
        </Text>
      </View>
      <Button
        label="Mark done"
        trailing={rewardAmount > 0 && <RewardBadge amount={rewardAmount} />}
        onPress={confirmCompletion}
      />
      <Button label="Not yet" variant="outline" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
});
