import { approverSchema } from '@dentwright/domain/approvals/approver.js';
import { listPhotos } from '@dentwright/domain/photos/listPhotos.js';
import { z } from 'zod';
import { sendErrorPage, sendPage } from '../pages/sendPage.js';
import { PHOTO_SIZES } from '../photos/mediaStore.js';
import { listLinkDecisionThrottles, listLinkRequestThrottles } from '../throttles/throttleRules.js';
import { consumeAttempt } from '../throttles/throttles.js';
import { findActiveCustomerLink, getCustomerLinkUrl } from './customerLinkStore.js';
import {
  createLinkUnavailableError,
  LINK_UNAVAILABLE_CODE,
  loadLinkedEstimate,
} from './linkedEstimate.js';
import { recordDecision } from './recordDecision.js';
import { renderCustomerPage, renderUnavailablePage } from './renderCustomerPage.js';

const config = { access: 'public' };
const tokenParamsSchema = z.object({ token: z.string() });
const approverNameSchema = approverSchema.shape.approverName;
const decisionSchema = z.object({
  decision: z.enum(['approve', 'decline']),
  versionHash: z.string(),
  // Checked in the handler, which can show the message at the field.
  approverName: z.string().default(''),
});

function sendLinkErrorPage(error, request, reply) {
  if (error.code !== LINK_UNAVAILABLE_CODE) return sendErrorPage(error, request, reply);
  return sendPage(reply.code(error.status), renderUnavailablePage(error.message));
}

/** The pages that a customer or an adjuster opens. The token in the path is the only credential. */
export async function registerCustomerPageRoutes(app) {
  app.setErrorHandler(sendLinkErrorPage);
  app.decorateRequest('customerLink', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-robots-tag', 'noindex');
    await consumeAttempt(app, listLinkRequestThrottles({ ip: request.ip }));
    request.customerLink = await findActiveCustomerLink(app, request.params.token);
    if (!request.customerLink) throw createLinkUnavailableError();
  });

  function loadEstimate({ orgId, estimateId }) {
    return loadLinkedEstimate(app.records.createReader(orgId).getRecord, estimateId);
  }

  async function sendCustomerPage({ customerLink: link, params }, reply, formState = {}) {
    const url = getCustomerLinkUrl(app.config, params.token);
    const linked = await loadEstimate(link);
    return sendPage(reply, renderCustomerPage({ ...linked, link, url, formState }));
  }

  app.get(
    '/e/:token',
    { config, schema: { hide: true, params: tokenParamsSchema } },
    (request, reply) => sendCustomerPage(request, reply),
  );

  app.post(
    '/e/:token',
    { config, schema: { hide: true, params: tokenParamsSchema, body: decisionSchema } },
    async (request, reply) => {
      const { customerLink: link, body, params } = request;
      await consumeAttempt(app, listLinkDecisionThrottles({ linkId: link.id }));

      const { data: approverName, error } = approverNameSchema.safeParse(body.approverName);
      if (error) {
        const formState = { approverName: body.approverName, nameError: error.issues[0].message };
        return sendCustomerPage(request, reply.code(400), formState);
      }
      const { isOutdated } = await recordDecision(app, link, { ...body, approverName });
      if (isOutdated) {
        return sendCustomerPage(request, reply.code(409), { approverName, isOutdated });
      }
      return reply.redirect(getCustomerLinkUrl(app.config, params.token), 303);
    },
  );

  app.get(
    '/e/:token/photos/:photoId',
    {
      config,
      schema: {
        hide: true,
        params: tokenParamsSchema.extend({ photoId: z.string() }),
        querystring: z.object({ size: z.enum(PHOTO_SIZES).default('full') }),
      },
    },
    async ({ customerLink: link, params: { photoId }, query: { size } }, reply) => {
      const { orgId, estimateId } = link;
      const { estimate } = await loadEstimate(link);
      const isListed = listPhotos(estimate).some((photo) => photo.id === photoId);
      const jpeg = isListed && (await app.media.readPhoto({ orgId, estimateId, photoId, size }));
      if (!jpeg) throw createLinkUnavailableError();
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
