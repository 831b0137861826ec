import { submitForm } from '../../../components/form/submitForm.js';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { useGuardedPress } from '../../../components/useGuardedPress.js';
import { useServerRequest } from '../requests/useServerRequest.js';

/** A form whose valid values go to `send`. `submit` is shared by the button, return key and Retry. */
export function useServerForm({ schema, send, ...formOptions }) {
  const form = useZodForm(schema, formOptions);
  const request = useServerRequest(send, { form });
  const { handlePress: submit } = useGuardedPress(() => submitForm(form, request.run));
  return { form, request, submit };
}
