import { SUBSCRIPTION_STATUSES } from '@dentwright/domain/subscription/subscription.js';
import { createInvalidInputError } from '@dentwright/domain/sync/ChangeRefusedError.js';
import { nameSchema } from '@dentwright/domain/validation/fieldSchemas.js';
import { z } from 'zod';
import { ApiError } from '../errors/ApiError.js';
import { recordSubscriptionEvent } from './subscriptions.js';
import { CLOCK_TOLERANCE_MS, SIGNATURE_HEADER, verifyWebhook } from './webhookSignature.js';

const eventSchema = z.object({
  eventId: nameSchema.min(1),
  orgId: z.guid(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  occurredAt: z.iso.datetime({ offset: true }),
  billingCustomerId: nameSchema.optional(),
});

async function requireValidSignature({ server, headers, rawBody }) {
  const isValid = verifyWebhook({
    secret: server.config.billingSecret,
    body: rawBody,
    signature: headers[SIGNATURE_HEADER],
    nowMs: server.clock.now(),
  });
  if (!isValid) {
    throw new ApiError(401, 'invalid_signature', `${SIGNATURE_HEADER} is invalid or expired`);
  }
}

export async function registerWebhookRoutes(app) {
  // The signature covers the body as it was sent, so this parser keeps the raw text.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    request.rawBody = text;
    parseJson(request, text, done);
  });

  app.post(
    '/billing/webhook',
    {
      config: { access: 'public' },
      preValidation: requireValidSignature,
      schema: {
        summary: 'Report a subscription status, signed with BILLING_SECRET',
        body: eventSchema,
        response: { 200: z.object({ duplicate: z.boolean() }) },
      },
    },
    async ({ body }) => {
      const occurredAt = new Date(body.occurredAt);
      // An event dated in the future would outrank every real event until then.
      if (occurredAt.getTime() > app.clock.now() + CLOCK_TOLERANCE_MS) {
        throw createInvalidInputError({ occurredAt: 'Must not be in the future' });
      }
      return { duplicate: !(await recordSubscriptionEvent(app, { ...body, occurredAt })) };
    },
  );
}
