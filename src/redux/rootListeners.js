import { registerPhotoListeners } from './photos/photoListeners.js';

/** Each function receives `startListening`, and registers the listeners of one feature. */
export const listenerRegistrations = [registerPhotoListeners];
