import { showErrorToast } from './showErrorToast.js';

/** Runs `action`, and shows a failure as a toast whose Retry runs it again. Never rejects. */
export async function runWithRetryToast(action) {
  try {
    await action();
  } catch (error) {
    showErrorToast(error, { onRetry: () => runWithRetryToast(action) });
  }
}
