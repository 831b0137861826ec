import { createContext } from 'react';

/** The horizontal padding that a row adds: a divided Card has none of its own. */
export const RowInsetContext = createContext(0);
