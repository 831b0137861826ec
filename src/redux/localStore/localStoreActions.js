import { createAction } from '@reduxjs/toolkit';

/** Payload: `{storeName, actor, flags, cursor, refusals}`. Records are in Redux by then. */
export const localStoreOpened = createAction('localStore/opened');

/** Every slice that holds a user's data resets on this. */
export const localStoreClosed = createAction('localStore/closed');

/** Payload: `{storeName, keepUnsynced}`. */
export const localCopyDropped = createAction('localStore/copyDropped');

/**
 * Payload: `{records, indexes, pendingKeys}`. Each of `records` is `{kind, id, record}`, and one
 * without `record` leaves Redux. `indexes` is null, or `{rows, isLoaded}` for each changed kind.
 */
export const localDataChanged = createAction('localStore/dataChanged');
