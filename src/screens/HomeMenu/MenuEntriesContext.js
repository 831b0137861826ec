import { createContext } from 'react';

/** The `{label, icon, routeName}` of each menu route that the user's role may open, in order. */
export const MenuEntriesContext = createContext([]);
