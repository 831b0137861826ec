export const SESSION_KEY = 'dentwright.session';

export const keychain = {
  getSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY)),
  setSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};
