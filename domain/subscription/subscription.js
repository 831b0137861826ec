import { DAY_MS } from '../dates/durations.js';

export const SUBSCRIPTION_STATUSES = ['active', 'trialing', 'past_due', 'canceled'];
const PAST_DUE_GRACE_DAYS = 7;

/** Returns the last instant (epoch ms) at which a `past_due` subscription works, else null. */
export function getGraceEndMs({ subscriptionStatus, pastDueSince }) {
  if (subscriptionStatus !== 'past_due') return null;
  return new Date(pastDueSince).getTime() + PAST_DUE_GRACE_DAYS * DAY_MS;
}

export function isSubscriptionActive(subscription, nowMs) {
  const { subscriptionStatus } = subscription;
  if (subscriptionStatus === 'past_due') return nowMs <= getGraceEndMs(subscription);
  return subscriptionStatus === 'active' || subscriptionStatus === 'trialing';
}

/**
 * Folds `events` (`{status, occurredAt, since}`, oldest first) into the current subscription.
 * A repeated `past_due` does not restart the grace period unless the event sets `since`.
 */
export function deriveSubscription(events) {
  let subscriptionStatus = 'canceled';
  let pastDueSince = null;
  for (const { status, occurredAt, since } of events) {
    subscriptionStatus = status;
    pastDueSince = status === 'past_due' ? (since ?? pastDueSince ?? occurredAt) : null;
  }
  return { subscriptionStatus, pastDueSince, hasSubscribed: events.length > 0 };
}
