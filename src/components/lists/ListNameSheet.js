import { listFieldsSchema } from '@focus-buddy-do/functions/domain/lists';
import { useForm } from '../../hooks/useForm';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

export function ListNameSheet({ title, submitLabel, initialName = '', onSubmit, onClose }) {
  const form = useForm({
    initialValues: { name: initialName },
    schema: listFieldsSchema,
    onSubmit: ({ name }) => onSubmit(name),
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        label="List name"
        placeholder="Home, Work, Biology exam…"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(name) => form.setFieldValue('name', name)}
        onSubmitEditing={() => form.isSubmitting || form.submitForm()}
        enterKeyHint="done"
      />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
