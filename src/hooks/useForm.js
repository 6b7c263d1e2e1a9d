import { useFormik } from 'formik';
import { getFormErrors } from '../utils/forms';

/** Formik with a schema that the server also uses. `errors` is empty until the first submission. */
export function useForm({ initialValues, schema, onSubmit }) {
  const validateValues = (values) => getFormErrors(schema, values);
  const form = useFormik({
    initialValues,
    onSubmit,
    validate: validateValues,
    validateOnChange: false,
  });
  return {
    ...form,
    errors: form.submitCount > 0 ? validateValues(form.values) : {},
    areValuesValid: () => schema.isValidSync(form.values),
  };
}
