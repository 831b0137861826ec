import { Readable } from 'node:stream';
import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { makeZip } from 'client-zip';
import { z } from 'zod';
import { authenticateSessionId } from '../access/sessions.js';
import { ApiError } from '../errors/ApiError.js';
import { temporaryLinkSchema } from '../http/commonSchemas.js';
import { sendErrorPage } from '../pages/sendPage.js';
import { createTemporaryLink, verifyReference } from '../security/signedReference.js';
import { generateExportFiles } from './generateExportFiles.js';

const EXPORT_LINK_LIFETIME_MS = 10 * MINUTE_MS;

export async function registerExportRoutes(app) {
  const signing = { secret: app.config.appSecret, purpose: 'export' };

  function sendExport(reply, orgId) {
    const date = new Date(app.clock.now()).toISOString().slice(0, 10);
    return reply
      .type('application/zip')
      .header('content-disposition', `attachment; filename="dentwright-${date}.zip"`)
      .send(Readable.fromWeb(makeZip(generateExportFiles(app, orgId))));
  }

  app.get(
    '/export',
    {
      config: { access: 'ownerSession' },
      // A HEAD request would build the whole archive and discard it.
      exposeHeadRoute: false,
      schema: { summary: "Download all of the business's data and photos as a ZIP archive" },
    },
    ({ member }, reply) => sendExport(reply, member.orgId),
  );

  app.post(
    '/exports',
    {
      config: { access: 'ownerSession' },
      schema: {
        summary: 'Get a short-lived link from which a browser can download the archive',
        response: { 200: temporaryLinkSchema },
      },
    },
    // The link names the session, so it stops working when that session ends.
    async ({ sessionId }) =>
      createTemporaryLink(`${app.config.publicUrl}/exports/download`, {
        ...signing,
        id: sessionId,
        expiresAtMs: app.clock.now() + EXPORT_LINK_LIFETIME_MS,
      }),
  );

  app.get(
    '/exports/download',
    {
      config: { access: 'public' },
      exposeHeadRoute: false,
      schema: { hide: true, querystring: z.object({ reference: z.string() }) },
      errorHandler: sendErrorPage,
    },
    async ({ query: { reference } }, reply) => {
      const sessionId = verifyReference({ ...signing, reference, nowMs: app.clock.now() });
      if (!sessionId) {
        throw new ApiError(404, 'not_found', 'This link has expired. Export again from the app.');
      }
      const { member } = await authenticateSessionId(app, sessionId);
      return sendExport(reply, member.orgId);
    },
  );
}
