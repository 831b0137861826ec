import { randomUUID } from 'node:crypto';
import { html } from '@dentwright/domain/documents/html.js';
import formbody from '@fastify/formbody';
import { PORTAL_REFERENCE_PURPOSE } from '../../server/billing/portalRoutes.js';
import { SIGNATURE_HEADER, signWebhook } from '../../server/billing/webhookSignature.js';
import { renderPage } from '../../server/pages/renderPage.js';
import { verifyReference } from '../../server/security/signedReference.js';
import { systemClock } from '../../server/systemClock.js';

const ACTIONS = [
  { status: 'active', label: 'Subscribe', outcome: 'Your subscription is active' },
  { status: 'trialing', label: 'Start a trial', outcome: 'Your trial has started' },
  { status: 'past_due', label: 'Miss a payment', outcome: 'Your subscription is past due' },
  { status: 'canceled', label: 'Cancel subscription', outcome: 'Your subscription is canceled' },
];

const renderActionButton = ({ status, label }, index) =>
  html`<button class="button ${index > 0 && 'secondary'}" name="status" value="${status}">
    ${label}
  </button>`;

// With no `action`, the form posts to the page's own URL, reference included.
const ACTION_FORM = html`<p>
    This local portal stands in for a billing system. Nothing is charged.
  </p>
  <form class="card" method="post">${ACTIONS.map(renderActionButton)}</form>`;

/**
 * A stand-in for the operator's billing system, served at the plugin's `prefix`. It verifies the
 * signed reference and reports through the real webhook: `postWebhook({headers, body})` must send
 * the request to `/billing/webhook` and reject unless it succeeds.
 */
export async function registerBillingPortal(portal, options) {
  const { billingSecret: secret, postWebhook, publicUrl = '/api', clock = systemClock } = options;

  function sendPortalPage(reply, title, body) {
    const content = html`<h1>${title}</h1>
      ${body}`;
    return reply.type('text/html; charset=utf-8').send(renderPage({ publicUrl, title, content }));
  }

  function reportStatus(orgId, status) {
    const nowMs = clock.now();
    const body = JSON.stringify({
      eventId: randomUUID(),
      orgId,
      status,
      occurredAt: new Date(nowMs).toISOString(),
      billingCustomerId: `local_${orgId}`,
    });
    const signature = signWebhook({ secret, body, nowMs });
    return postWebhook({
      headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signature },
      body,
    });
  }

  await portal.register(formbody);
  portal.decorateRequest('orgId', null);
  portal.addHook('preHandler', async (request, reply) => {
    request.orgId = verifyReference({
      secret,
      purpose: PORTAL_REFERENCE_PURPOSE,
      reference: String(request.query.reference),
      nowMs: clock.now(),
    });
    if (request.orgId) return;
    const advice = html`<p>Open Manage billing in the app again.</p>`;
    return sendPortalPage(reply.code(403), 'This link has expired', advice);
  });

  portal.get('/', (request, reply) => sendPortalPage(reply, 'Billing portal', ACTION_FORM));

  portal.post('/', async ({ orgId, body }, reply) => {
    const action = ACTIONS.find(({ status }) => status === body?.status);
    if (!action) return sendPortalPage(reply.code(400), 'Billing portal', ACTION_FORM);
    await reportStatus(orgId, action.status);
    return sendPortalPage(reply, action.outcome, html`<p>You can go back to the app now.</p>`);
  });
}
