import { applyFieldErrors } from './applyFieldErrors.js';

/**
 * Validates the form and calls `onValid` with the parsed values. An error thrown by `onValid` is
 * shown at the fields that its `fields` property names; any other error is rethrown.
 */
export function submitForm(form, onValid) {
  return form.handleSubmit(async (values) => {
    try {
      await onValid(values);
    } catch (error) {
      if (!applyFieldErrors(form, error.fields)) throw error;
    }
  })();
}
