import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { temporaryLinkSchema } from '../http/commonSchemas.js';
import { createTemporaryLink } from '../security/signedReference.js';

export const PORTAL_REFERENCE_PURPOSE = 'portal';
const PORTAL_LINK_LIFETIME_MS = 15 * MINUTE_MS;

export async function registerPortalRoutes(app) {
  app.post(
    '/billing/portal',
    {
      config: { access: 'ownerSession' },
      schema: {
        summary: 'Get a short-lived link to the billing portal',
        response: { 200: temporaryLinkSchema },
      },
    },
    async ({ member }) =>
      createTemporaryLink(app.config.billingPortalUrl, {
        secret: app.config.billingSecret,
        purpose: PORTAL_REFERENCE_PURPOSE,
        id: member.orgId,
        expiresAtMs: app.clock.now() + PORTAL_LINK_LIFETIME_MS,
      }),
  );
}
