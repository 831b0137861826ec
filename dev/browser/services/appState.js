export const appState = {
  subscribe(listener) {
    const reportState = () =>
      listener(document.visibilityState === 'visible' ? 'active' : 'background');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};
