import { isSubscriptionActive } from '@dentwright/domain/subscription/subscription.js';

test.each([
  ['active', true],
  ['trialing', true],
  ['canceled', false],
])('%s gives access: %s', (subscriptionStatus, expected) => {
  expect(isSubscriptionActive({ subscriptionStatus, pastDueSince: null }, 0)).toBe(expected);
});

test.each([
  ['2027-03-08T12:00:00.000Z', true],
  ['2027-03-08T12:00:00.001Z', false],
])('past due since noon on March 1 gives access at %s: %s', (time, expected) => {
  const subscription = { subscriptionStatus: 'past_due', pastDueSince: '2027-03-01T12:00:00.000Z' };

  expect(isSubscriptionActive(subscription, Date.parse(time))).toBe(expected);
});
