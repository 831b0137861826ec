import { Button } from '../../../components/Button.js';
import { RequestError } from '../requests/RequestError.js';

/** A form's main button, with the request's error above it where it cannot be scrolled away. */
export function SubmitFooter({ label, request, onSubmit }) {
  return (
    <>
      <RequestError request={request} onRetry={onSubmit} />
      <Button label={label} busy={request.isBusy} onPress={onSubmit} />
    </>
  );
}
