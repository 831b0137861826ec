// The server answers these requests only after its SMTP server has accepted the message.
const MAIL_TIMEOUT_MS = 40_000;

function postWithoutToken(api, path, body, options) {
  return api.request({ method: 'POST', path, body, token: null, ...options });
}

export function registerAccount(api, { name, email, password, businessName, timeZone }) {
  return postWithoutToken(api, '/auth/register', { name, email, password, businessName, timeZone });
}

export function createSession(api, { email, password }) {
  return postWithoutToken(api, '/auth/login', { email, password });
}

export function revokeSession(api, token) {
  return api.request({ method: 'POST', path: '/auth/logout', token });
}

export function requestResetCode(api, { email }) {
  return postWithoutToken(api, '/auth/reset', { email }, { timeoutMs: MAIL_TIMEOUT_MS });
}

export function confirmReset(api, { email, code, password }) {
  return postWithoutToken(api, '/auth/reset/confirm', { email, code, password });
}

export function acceptInvitation(api, { email, code, name, password }) {
  return postWithoutToken(api, '/auth/join', { email, code, name, password });
}

export function changePassword(api, { currentPassword, newPassword }) {
  const body = { currentPassword, newPassword };
  return api.request({ method: 'POST', path: '/auth/password', body });
}

export function updateProfile(api, { name }) {
  return api.request({ method: 'PATCH', path: '/me', body: { name } });
}

export async function listMembers(api) {
  const { items } = await api.request({ path: '/members' });
  return items;
}

export function inviteMember(api, invitation) {
  return api.request({
    method: 'POST',
    path: '/members',
    body: invitation,
    timeoutMs: MAIL_TIMEOUT_MS,
  });
}

export function resendInvitation(api, memberId) {
  const path = `/members/${memberId}/resend`;
  return api.request({ method: 'POST', path, timeoutMs: MAIL_TIMEOUT_MS });
}

/** Revokes an invitation or removes an active member. */
export function removeMember(api, memberId) {
  return api.request({ method: 'DELETE', path: `/members/${memberId}` });
}

export function createExportLink(api) {
  return api.request({ method: 'POST', path: '/exports' });
}

export function createDeletionRequest(api) {
  return api.request({ method: 'POST', path: '/deletion-requests' });
}

export function withdrawDeletionRequest(api, requestId) {
  return api.request({ method: 'DELETE', path: `/deletion-requests/${requestId}` });
}

/** Resolves with `member_removed`, `account_deleted`, `organization_deleted` or null. */
export async function fetchMembershipEndCode(api, user) {
  const query = { orgId: user.orgId, userId: user.id };
  const { code } = await api.request({ path: '/membership-status', query, token: null });
  return code;
}
