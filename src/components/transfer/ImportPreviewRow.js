import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../hooks/useCalendar';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { formatCount } from '../../utils/formatNumbers';
import { getTaskDetails } from '../../utils/tasks/taskDetails';
import { quoteText } from '../../utils/transfer/taskDrafts';
import { TaskDetails } from '../tasks/TaskDetails';

// One cell can hold megabytes, which a native text view cannot lay out.
const MAX_OMITTED_TEXT_LENGTH = 2000;

const DONE_DETAIL = { key: 'done', icon: 'check', text: 'Already done · earns no Blocks' };
const IMPORTANT_DETAIL = { key: 'important', icon: 'star', color: 'rewardText', text: 'Important' };

function WarningRow({ warning: { message, omittedText } }) {
  return (
    <View style={styles.row}>
      <Icon name="circleAlert" size={20} color="rewardText" />
      <View style={styles.lines}>
        <Text variant="callout">{message}</Text>
        {omittedText && (
          <Text selectable variant="caption" color="textMuted">
            Left out: {quoteText(omittedText, MAX_OMITTED_TEXT_LENGTH)}
          </Text>
        )}
      </View>
    </View>
  );
}

function TaskPreviewRow({ fields }) {
  const calendar = useCalendar();
  const details = [
    fields.done && DONE_DETAIL,
    ...getTaskDetails({ ...TASK_DEFAULTS, ...fields }, { calendar }),
    fields.important && IMPORTANT_DETAIL,
  ].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <View style={styles.lines}>
        <Text variant="row" color={fields.done ? 'textMuted' : 'text'} numberOfLines={2}>
          {fields.title}
        </Text>
        <TaskDetails details={details} />
      </View>
    </View>
  );
}

/** `item` holds one of a preview's `list`, `warning` or task `fields`. */
export function ImportPreviewRow({ item: { list, warning, fields } }) {
  if (warning) return <WarningRow warning={warning} />;
  if (fields) return <TaskPreviewRow fields={fields} />;
  return <Row icon="listTodo" label={list.name} value={formatCount(list.tasks.length, 'task')} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 2 },
});
