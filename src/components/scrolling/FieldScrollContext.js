import { createContext } from 'react';

/** `{revealField, trackField, untrackField}` of the enclosing ScrollArea, or null outside one. */
export const FieldScrollContext = createContext(null);
