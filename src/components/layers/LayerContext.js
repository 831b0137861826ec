import { Mutex } from 'async-mutex';
import { createContext } from 'react';

/**
 * A layer is a screen or an open modal. iOS lets a view controller present one modal at a time and
 * silently drops a second, so a modal holds its layer's `modalMutex` until it is dismissed.
 * `isActive` is false while the screen is covered or the modal is closing.
 */
export const LayerContext = createContext({ modalMutex: new Mutex(), isActive: true });
