import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup runs later, and first yields to the event loop. A sync response or a
// timer would then update the mounted app outside act().
afterEach(async () => {
  if (!process.env.RNTL_SKIP_AUTO_CLEANUP) await cleanupAsync();
});
