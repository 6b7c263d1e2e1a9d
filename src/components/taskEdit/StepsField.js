import { listSteps, MAX_STEP_COUNT } from '@focus-buddy-do/functions/domain/tasks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIdGenerator } from '../../hooks/useServices';
import { Checkbox } from '../../ui/Checkbox';
import { FieldError } from '../../ui/FieldError';
import { IconButton } from '../../ui/IconButton';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { TextButton } from '../../ui/TextButton';
import { TextInput } from '../../ui/TextInput';
import { SPACING } from '../../ui/theme';

function StepRow({ step, position, error, isNew, onChange, onRemove, onSubmit }) {
  return (
    <>
      <View style={styles.row}>
        <Checkbox
          label={step.title || `Step ${position} done`}
          isChecked={step.done}
          onChange={(done) => onChange({ done })}
        />
        <TextInput
          multiline
          autoFocus={isNew}
          label={`Step ${position}`}
          placeholder="What's the next small step?"
          color={step.done ? 'textMuted' : 'text'}
          value={step.title}
          onChangeText={(title) => onChange({ title })}
          onSubmitEditing={() => step.title !== '' && onSubmit()}
          blurOnSubmit
          submitBehavior={step.title === '' ? undefined : 'submit'}
          scrollEnabled={false}
          enterKeyHint="next"
          style={[styles.input, step.done && styles.doneInput]}
        />
        <IconButton
          icon="x"
          iconSize={18}
          color="textMuted"
          label={`Remove step ${position}`}
          onPress={onRemove}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </>
  );
}

export function StepsField({ form: { values, errors, setFieldValue } }) {
  const createId = useIdGenerator();
  const [newStepId, setNewStepId] = useState(null);
  const steps = listSteps(values.steps);
  const doneCount = steps.filter((step) => step.done).length;
  const isFull = steps.length >= MAX_STEP_COUNT;

  function changeStep(stepId, fields) {
    setFieldValue('steps', { ...values.steps, [stepId]: { ...values.steps[stepId], ...fields } });
  }

  function removeStep(stepId) {
    const { [stepId]: removedStep, ...otherSteps } = values.steps;
    setFieldValue('steps', otherSteps);
  }

  function addStep() {
    if (isFull) return;
    const stepId = createId();
    changeStep(stepId, { title: '', done: false, sortIndex: (steps.at(-1)?.sortIndex ?? -1) + 1 });
    setNewStepId(stepId);
  }

  return (
    <>
      <SectionHeader
        title={steps.length > 0 ? `Steps · ${doneCount} of ${steps.length}` : 'Steps'}
      />
      <RowGroup>
        {steps.map((step, index) => (
          <StepRow
            key={step.id}
            step={step}
            position={index + 1}
            error={errors.steps?.[step.id]?.title}
            isNew={step.id === newStepId}
            onChange={(fields) => changeStep(step.id, fields)}
            onRemove={() => removeStep(step.id)}
            onSubmit={addStep}
          />
        ))}
        <TextButton
          icon="plus"
          label={isFull ? `A task can have up to ${MAX_STEP_COUNT} steps` : 'Add a step'}
          disabled={isFull}
          onPress={addStep}
          style={styles.addButton}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 53, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  input: { flex: 1, paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
  doneInput: { textDecorationLine: 'line-through' },
  error: { paddingHorizontal: SPACING.lg },
  addButton: {
    minHeight: 53,
    justifyContent: 'flex-start',
    gap: SPACING.gutter,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});
