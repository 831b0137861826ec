import { showErrorToast } from './showErrorToast.js';

/** Wraps `action` so that it shows its failure, and resolves with true only on success. */
export function withErrorToast(action) {
  return async (...args) => {
    try {
      await action(...args);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
