import { MAX_ESTIMATE_MIN, taskChangesSchema } from '@focus-buddy-do/functions/domain/tasks';
import { useForm } from '../../hooks/useForm';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { TextField } from '../../ui/TextField';
import { FormSheet } from '../common/FormSheet';

const PRESET_MINUTES = [5, 10, 15, 25, 45, 60, 90];

export function EstimateSheet({ estimateMin, onSelect, onClose }) {
  function selectEstimate(minutes) {
    onSelect(minutes);
    onClose();
  }

  const form = useForm({
    initialValues: { estimateMin: estimateMin && String(estimateMin) },
    schema: taskChangesSchema,
    onSubmit: (values) => selectEstimate(taskChangesSchema.cast(values).estimateMin),
  });

  return (
    <FormSheet form={form} title="How long will it take?" onClose={onClose}>
      <ChipGroup>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={`${minutes} min`}
            isSelected={minutes === estimateMin}
            onPress={() => selectEstimate(minutes)}
          />
        ))}
      </ChipGroup>
      <TextField
        label="Estimated minutes"
        placeholder={`1 to ${MAX_ESTIMATE_MIN}`}
        inputMode="numeric"
        value={form.values.estimateMin ?? ''}
        error={form.errors.estimateMin}
        onChangeText={(text) => form.setFieldValue('estimateMin', text || null)}
        onSubmitEditing={form.submitForm}
      />
      <ButtonRow>
        <Button label="No estimate" variant="outline" onPress={() => selectEstimate(null)} />
        <Button label="Done" onPress={form.submitForm} />
      </ButtonRow>
    </FormSheet>
  );
}
