import {
  MAX_DAILY_GOAL,
  MIN_DAILY_GOAL,
  profileChangesSchema,
} from '@focus-buddy-do/functions/domain/profiles';
import { useRef, useState } from 'react';
import { useForm } from '../../hooks/useForm';
import { useProfile, useProfileActions } from '../../hooks/useProfile';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { FormSheet } from '../common/FormSheet';

function DailyGoalSheet({ dailyGoal, onClose }) {
  const { updateProfile } = useProfileActions();
  const inputRef = useRef(null);
  const form = useForm({
    initialValues: { dailyGoal: String(dailyGoal) },
    schema: profileChangesSchema,
    onSubmit: saveGoal,
  });

  async function saveGoal(values) {
    await updateProfile(values);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title="Daily goal"
      subtitle="It fills your daily ring. One task a day is enough to keep your streak."
      initialFocusRef={inputRef}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label="Tasks a day"
        inputMode="numeric"
        value={form.values.dailyGoal}
        error={form.errors.dailyGoal}
        onChangeText={(text) => form.setFieldValue('dailyGoal', text)}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </FormSheet>
  );
}

export function DailyGoalRow() {
  const { dailyGoal } = useProfile();
  const { updateProfile } = useProfileActions();
  const [isEditing, setIsEditing] = useState(false);
  const stepper = (
    <Stepper
      label="Daily goal"
      value={dailyGoal}
      min={MIN_DAILY_GOAL}
      max={MAX_DAILY_GOAL}
      onChange={(newGoal) => updateProfile({ dailyGoal: newGoal })}
      onValuePress={() => setIsEditing(true)}
    />
  );
  return (
    <>
      <Row icon="target" label="Daily goal" trailing={stepper} />
      {isEditing && <DailyGoalSheet dailyGoal={dailyGoal} onClose={() => setIsEditing(false)} />}
    </>
  );
}
