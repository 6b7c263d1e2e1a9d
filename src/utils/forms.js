import { yupToFormErrors } from 'formik';

/**
 * Returns Formik's errors object for `values`. Formik's own `validationSchema` option replaces
 * empty strings with undefined, which would bypass the minimum lengths.
 */
export function getFormErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/** Returns the entries of `values` that differ from `initialValues`, compared as JSON. */
export function getChangedFields(initialValues, values) {
  const isChanged = ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
