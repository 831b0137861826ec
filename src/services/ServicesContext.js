import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {import('./interfaces.js').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
