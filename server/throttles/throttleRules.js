import { HOUR_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import ipaddr from 'ipaddr.js';

// Limits by source are much higher than limits by account, because a crew shares one IP address.
const GUESS_WINDOW_MS = 15 * MINUTE_MS;

/** An IPv6 subscriber controls a whole /64, so that prefix counts as one source. */
function getSource(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** The first limit is the lower one, so that a single source cannot lock an account for others. */
export const listAccountPasswordThrottles = ({ email, ip }) => [
  { key: `password:pair:${email}:${getSource(ip)}`, limit: 10, windowMs: GUESS_WINDOW_MS },
  { key: `password:account:${email}`, limit: 20, windowMs: GUESS_WINDOW_MS },
];

export const listPasswordThrottles = ({ email, ip }) => [
  ...listAccountPasswordThrottles({ email, ip }),
  { key: `password:source:${getSource(ip)}`, limit: 100, windowMs: GUESS_WINDOW_MS },
];

export const listCodeThrottles = ({ email, ip }) => [
  { key: `code:account:${email}`, limit: 10, windowMs: GUESS_WINDOW_MS },
  { key: `code:source:${getSource(ip)}`, limit: 100, windowMs: GUESS_WINDOW_MS },
];

export const listCodeRequestThrottles = ({ purpose, email, ip }) => [
  { key: `${purpose}:account:${email}`, limit: 5, windowMs: HOUR_MS },
  { key: `${purpose}:source:${getSource(ip)}`, limit: 60, windowMs: HOUR_MS },
];

export const listInvitationThrottles = ({ orgId, email, ip }) => [
  { key: `invitation:account:${email}`, limit: 5, windowMs: HOUR_MS },
  { key: `invitation:organization:${orgId}`, limit: 250, windowMs: HOUR_MS },
  { key: `invitation:source:${getSource(ip)}`, limit: 500, windowMs: HOUR_MS },
];

export const listRegistrationThrottles = ({ ip }) => [
  { key: `registration:source:${getSource(ip)}`, limit: 200, windowMs: HOUR_MS },
];

/** A customer link's page also makes one request for each of its photos. */
export const listLinkRequestThrottles = ({ ip }) => [
  { key: `link:source:${getSource(ip)}`, limit: 1000, windowMs: GUESS_WINDOW_MS },
];

export const listLinkDecisionThrottles = ({ linkId }) => [
  { key: `link:decision:${linkId}`, limit: 20, windowMs: HOUR_MS },
];
