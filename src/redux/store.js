import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { LocalStoreRegistry } from './localStore/LocalStoreRegistry.js';
import { registerPhotoListeners } from './photos/photoListeners.js';
import { rootReducer } from './rootReducer.js';

export function createAppStore(services) {
  const extraArgument = { ...services, localStores: new LocalStoreRegistry(services) };
  const listeners = createListenerMiddleware({ extra: extraArgument });
  registerPhotoListeners(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse every list row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
