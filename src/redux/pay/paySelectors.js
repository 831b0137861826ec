import { HOST_PAYEE_NAME } from '@dentwright/domain/pay/describePay.js';
import { HOST_PAYEE_ID } from '@dentwright/domain/pay/payKinds.js';
import { compareNames } from '@dentwright/domain/text/collation.js';
import { createSelector } from '@reduxjs/toolkit';
import { getEntryKey } from '../localStore/storageKeys.js';
import { selectActor, selectIndexRows, selectResidentRecords } from '../records/recordSelectors.js';
import { selectSettings } from '../settings/settingsSelectors.js';

const UNKNOWN_MEMBER_NAME = 'Former member';

export const selectPayEntryRows = (state) => selectIndexRows(state, 'payEntry');

/**
 * Everyone who can have a share, as `{id, name, role, isActive, pct}`: the members by name, then the
 * host shop, whose `role` is 'host'. `pct` is null where none is set or this phone may not see it.
 */
export const selectPayees = createSelector(
  [
    (state) => selectResidentRecords(state, 'member'),
    (state) => selectResidentRecords(state, 'payPlan'),
    (state) => selectSettings(state)?.hostCutPct,
  ],
  (members, payPlans, hostCutPct) => {
    const pctsByUserId = new Map(payPlans.map(({ id, payPct }) => [id, payPct]));
    const memberPayees = members
      .map(({ id, name, role, status }) => ({
        id,
        name: name || UNKNOWN_MEMBER_NAME,
        role,
        isActive: status === 'active',
        pct: pctsByUserId.get(id) ?? null,
      }))
      .sort(compareNames);
    const host = {
      id: HOST_PAYEE_ID,
      name: HOST_PAYEE_NAME,
      role: 'host',
      isActive: true,
      pct: hostCutPct || null,
    };
    return [...memberPayees, host];
  },
);

/** Returns a function that finds a payee by id. */
export const selectPayeeLookup = createSelector([selectPayees], (payees) => {
  const payeesById = new Map(payees.map((payee) => [payee.id, payee]));
  return (id) =>
    payeesById.get(id) ?? {
      id,
      name: UNKNOWN_MEMBER_NAME,
      role: 'tech',
      isActive: false,
      pct: null,
    };
});

/**
 * One payee's pay entry rows, newest first. A technician's phone computes a share without the job's
 * split, which it cannot see, so there a row `isProvisional` until the server has confirmed it.
 */
export const selectPayeeRows = createSelector(
  [
    selectPayEntryRows,
    (state) => state.sync.pendingKeys,
    (state) => selectActor(state)?.role,
    (state, payeeId) => payeeId,
  ],
  (rows, pendingKeys, role, payeeId) => {
    const provisionalKeys = new Set(role === 'owner' ? [] : pendingKeys);
    return rows
      .filter((row) => row.payeeId === payeeId)
      .map((row) =>
        provisionalKeys.has(getEntryKey('payEntry', row.id))
          ? { ...row, isProvisional: true }
          : row,
      );
  },
);
