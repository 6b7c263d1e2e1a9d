import { listFieldsSchema } from '@focus-buddy-do/functions/domain/lists';
import { useRef } from 'react';
import { useForm } from '../../hooks/useForm';
import { useDraft } from '../../hooks/useLocalValue';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

/** Names a new list or renames `list`. A name that was typed but not submitted is kept as a draft. */
export function ListNameSheet({ title, submitLabel, list, onSubmit, onClose }) {
  const inputRef = useRef(null);
  const [draft, setDraft] = useDraft(`listName/${list?.id ?? 'new'}`);
  const form = useForm({
    initialValues: { name: draft || (list?.name ?? '') },
    schema: listFieldsSchema,
    onSubmit: saveName,
  });

  async function saveName({ name }) {
    await onSubmit(name);
    setDraft('');
  }

  function changeName(name) {
    form.setFieldValue('name', name);
    setDraft(name);
  }
  return (
    <Sheet title={title} initialFocusRef={inputRef} onClose={onClose}>
      <TextField
        ref={inputRef}
        label="List name"
        placeholder="Home, Work, Biology exam…"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={changeName}
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
        enterKeyHint="done"
      />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
