import { encodeUrlEncodedForm } from './formBodies.js';
import { createUniqueEmail, TEST_PASSWORD } from './testAccounts.js';

export function registerAccount(server, fields) {
  const body = {
    name: 'Ada Reyes',
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    businessName: 'Reyes PDR',
    ...fields,
  };
  return server.request('POST', '/auth/register', { body });
}

export function logIn(server, { email, password = TEST_PASSWORD, ip }) {
  return server.request('POST', '/auth/login', { body: { email, password }, ip });
}

/** Joins with the code in the newest mail to `email`, unless `code` is given. */
export function joinTeam(server, { email, code = server.mailbox.readCode(email) }) {
  const body = { email, code, name: 'Nia Whitfield', password: TEST_PASSWORD };
  return server.request('POST', '/auth/join', { body });
}

export async function getMembershipEndCode(server, { orgId, userId }) {
  return (await server.request('GET', `/membership-status?orgId=${orgId}&userId=${userId}`)).body
    .code;
}

export function postForm(server, url, fields) {
  return server.request('POST', url, encodeUrlEncodedForm(fields));
}

export const buildWrongCode = (code) => code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);

/** Sends `count` requests in parallel, and returns how many got each status. */
export async function countStatuses(count, sendRequest) {
  const requests = Array.from({ length: count }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
