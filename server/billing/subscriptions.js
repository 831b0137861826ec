import { randomUUID } from 'node:crypto';
import { deriveSubscription } from '@dentwright/domain/subscription/subscription.js';
import { ApiError } from '../errors/ApiError.js';

function listEvents(db, orgId) {
  return db
    .selectFrom('subscriptionEvents')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('occurredAt')
    .orderBy('arrivalOrder')
    .execute();
}

/**
 * Stores an event in the transaction `trx` and derives the subscription from all events, so the
 * result does not depend on delivery order. Returns false if `eventId` is already stored.
 */
export async function applySubscriptionEvent(trx, event) {
  const { orgId, eventId, status, occurredAt, since, billingCustomerId } = event;
  await trx
    .selectFrom('organizations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError(404, 'not_found', 'No such organization'));

  const insertion = await trx
    .insertInto('subscriptionEvents')
    .values({ orgId, eventId, status, occurredAt, since, billingCustomerId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (insertion.numInsertedOrUpdatedRows === 0n) return false;

  const events = await listEvents(trx, orgId);
  await trx
    .updateTable('organizations')
    .set({
      ...deriveSubscription(events),
      billingCustomerId: events.findLast((stored) => stored.billingCustomerId)?.billingCustomerId,
    })
    .where('id', '=', orgId)
    .execute();
  return true;
}

/** Returns false if the event is a duplicate. */
export function recordSubscriptionEvent({ db, ledger }, event) {
  return db.transaction().execute(async (trx) => {
    const isNew = await applySubscriptionEvent(trx, event);
    // The customer id identifies a person in the billing system, so the ledger omits it.
    const { billingCustomerId, ...ledgerFields } = event;
    if (isNew) await ledger.appendEntry(trx, { type: 'subscriptionChanged', ...ledgerFields });
    return isNew;
  });
}

/** Overrides all earlier events. `since` (Date, ISO string or epoch ms) backdates `past_due`. */
export async function setSubscription(app, { orgId, status, since }) {
  const latestEvent = (await listEvents(app.db, orgId)).at(-1);
  await recordSubscriptionEvent(app, {
    orgId,
    eventId: randomUUID(),
    status,
    occurredAt: new Date(Math.max(app.clock.now(), latestEvent?.occurredAt ?? 0)),
    since: since ? new Date(since) : null,
  });
}
