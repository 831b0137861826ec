export const network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: subscription.signal });
    window.addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
