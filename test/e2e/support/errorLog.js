// Tells an exception from Chromium's note of a failed request or a notice of react-native-web.
const STACK_FRAME_PATTERN = /^\s+at /m;

/** Collects uncaught exceptions and logged ones, such as that of a screen that crashed. */
export function createErrorLog() {
  const messages = [];
  const recordPageError = (error) => messages.push(error.stack || error.message);

  function recordConsoleMessage(message) {
    const text = message.text();
    if (message.type() === 'error' && STACK_FRAME_PATTERN.test(text)) messages.push(text);
  }

  return {
    messages,
    watchPage: (page) => page.on('pageerror', recordPageError).on('console', recordConsoleMessage),
    unwatchPage: (page) =>
      page.off('pageerror', recordPageError).off('console', recordConsoleMessage),
  };
}
