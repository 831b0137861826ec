import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../../../components/Banner.js';
import { describeRequestError } from '../errors/describeRequestError.js';

/** A form passes its submit handler as `onRetry`, so that a retry sends the current values. */
export function RequestError({ request, onRetry = request.retry }) {
  if (!request.error) return null;
  const { title, message, isOffline, canRetry } = describeRequestError(request.error);
  return (
    <Banner
      tone="error"
      icon={isOffline ? CloudOff : undefined}
      title={title}
      message={message}
      actionLabel={canRetry ? 'Retry' : undefined}
      onAction={onRetry}
    />
  );
}
