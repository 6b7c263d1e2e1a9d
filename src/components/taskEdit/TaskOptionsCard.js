import { getRewardAmount } from '@focus-buddy-do/functions/domain/rewards';
import { REPEAT_RULES } from '@focus-buddy-do/functions/domain/tasks';
import { useState } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { useList } from '../../hooks/useLists';
import { OptionSheet } from '../../ui/OptionSheet';
import { RewardBadge } from '../../ui/RewardBadge';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SwitchRow } from '../../ui/SwitchRow';
import { formatClockTime, formatTimeOfDay, parseTimeOfDay } from '../../utils/formatDates';
import { DEFAULT_REMINDER_TIME } from '../../utils/tasks/reminderTime';
import { REPEAT_LABELS } from '../../utils/tasks/repeatLabels';
import { DateTimePrompt } from '../common/DateTimePrompt';
import { ListPickerSheet } from '../lists/ListPickerSheet';
import { EstimateSheet } from './EstimateSheet';

const REPEAT_OPTIONS = [
  { value: null, label: 'Never' },
  ...REPEAT_RULES.map((rule) => ({ value: rule, label: REPEAT_LABELS[rule] })),
];

export function TaskOptionsCard({ form: { values, setFieldValue } }) {
  const calendar = useCalendar();
  const list = useList(values.listId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const reminderTime = parseTimeOfDay(values.reminderTime ?? DEFAULT_REMINDER_TIME);

  // A repeat and a reminder both count from the due date.
  function setScheduleField(field, value) {
    setFieldValue(field, value);
    if (value !== null && values.dueDate === null) setFieldValue('dueDate', calendar.today);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="star"
          label="Important"
          accessory={<RewardBadge amount={getRewardAmount(values)} />}
          isOn={values.important}
          onChange={(important) => setFieldValue('important', important)}
        />
        <Row
          icon="timer"
          label="Estimate"
          value={values.estimateMin ? `${values.estimateMin} min` : 'None'}
          onPress={() => setOpenSheet('estimate')}
        />
        <Row
          icon="repeat"
          label="Repeat"
          value={REPEAT_LABELS[values.repeatRule] ?? 'Never'}
          onPress={() => setOpenSheet('repeat')}
        />
        <Row
          icon="bell"
          label="Remind me"
          value={values.dueDate ? formatClockTime(reminderTime, calendar) : 'None'}
          onPress={() => setOpenSheet('reminder')}
        />
        {list && !list.isShared && (
          <Row
            icon="listTodo"
            label="List"
            value={list.name}
            onPress={() => setOpenSheet('list')}
          />
        )}
      </RowGroup>
      {openSheet === 'estimate' && (
        <EstimateSheet
          estimateMin={values.estimateMin}
          onSelect={(estimateMin) => setFieldValue('estimateMin', estimateMin)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'repeat' && (
        <OptionSheet
          title="Repeat"
          options={REPEAT_OPTIONS}
          selectedValue={values.repeatRule}
          onSelect={(rule) => setScheduleField('repeatRule', rule)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reminder' && (
        <DateTimePrompt
          title="Remind me"
          mode="time"
          initialValue={reminderTime}
          onSelect={(time) => setScheduleField('reminderTime', formatTimeOfDay(time))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <ListPickerSheet
          title="Move to"
          selectedListId={values.listId}
          onSelect={(listId) => setFieldValue('listId', listId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
