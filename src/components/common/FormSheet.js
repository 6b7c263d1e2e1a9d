import { Sheet } from '../../ui/Sheet';

/**
 * A Sheet whose dismissal submits the changed values of `form`, which must then call `onClose`.
 * Invalid values are discarded only after their error has been displayed.
 */
export function FormSheet({ form, onClose, ...props }) {
  const isValid = form.areValuesValid();

  function confirmDismissal() {
    if (isValid || form.submitCount > 0) return true;
    form.submitForm();
    return false;
  }

  return (
    <Sheet
      confirmDismissal={confirmDismissal}
      onClose={form.dirty && isValid ? form.submitForm : onClose}
      {...props}
    />
  );
}
