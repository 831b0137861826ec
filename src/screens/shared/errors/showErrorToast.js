import { showToast } from '../../../components/toast/showToast.js';
import { describeRequestError } from './describeRequestError.js';

/** Reports a failed action that has no form to show the error in. */
export function showErrorToast(error, { onRetry } = {}) {
  const { title, message, canRetry } = describeRequestError(error);
  showToast({
    tone: 'error',
    message: title ? `${title}. ${message}` : message,
    actionLabel: canRetry && onRetry ? 'Retry' : undefined,
    onAction: onRetry,
  });
}
