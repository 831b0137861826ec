/** Returns `{title, message, isOffline, canRetry}` in the user's words. */
export function describeRequestError(error) {
  if (error.kind === 'network') {
    return {
      title: 'No connection',
      message: 'Check your signal and try again.',
      isOffline: true,
      canRetry: true,
    };
  }
  // Only an error with a code carries a message that was written for the user.
  const hasUserMessage =
    Boolean(error.code) && (Boolean(error.kind) || error.name === 'ChangeRefusedError');
  if (hasUserMessage) {
    return { message: error.message, isOffline: false, canRetry: error.kind === 'server' };
  }
  return {
    title: 'Something went wrong',
    message: 'Try again in a moment.',
    isOffline: false,
    canRetry: true,
  };
}
