import { createAction } from '@reduxjs/toolkit';

/** Payload: `{storeName, actor, flags, cursor, refusals}`. Records are in Redux by then. */
export const localStoreOpened = createAction('localStore/opened');

/** Every slice that holds a user's data resets on this. */
export const localStoreClosed = createAction('localStore/closed');

/** Payload: `{storeName, keepUnsynced}`. */
export const localCopyDropped = createAction('localStore/copyDropped');
