import { readFile } from 'node:fs/promises';
import { codeSchema, emailSchema } from '@dentwright/domain/accounts/accountSchemas.js';
import { z } from 'zod';
import { APP_LINK_TITLES, renderAppLinkPage } from './renderAppLinkPage.js';
import { FONT_FILES_BY_WEIGHT } from './renderPage.js';
import { renderPrivacyPage } from './renderPrivacyPage.js';
import { sendErrorPage, sendPage } from './sendPage.js';

const FONT_DIRECTORY_URL = new URL('../../assets/fonts/', import.meta.url);
const config = { access: 'public' };

export async function registerPageRoutes(app) {
  app.setErrorHandler(sendErrorPage);

  app.get('/privacy', { config, schema: { hide: true } }, (request, reply) =>
    sendPage(reply, renderPrivacyPage(app.config)),
  );

  app.get(
    '/open/:action',
    {
      config,
      schema: {
        hide: true,
        params: z.object({ action: z.enum(Object.keys(APP_LINK_TITLES)) }),
        querystring: z.object({ email: emailSchema, code: codeSchema }),
      },
    },
    ({ params, query }, reply) => sendPage(reply, renderAppLinkPage({ ...params, ...query })),
  );

  app.get(
    '/fonts/:fileName',
    {
      config,
      schema: {
        hide: true,
        params: z.object({ fileName: z.enum(Object.values(FONT_FILES_BY_WEIGHT)) }),
      },
    },
    async ({ params }, reply) => {
      const font = await readFile(new URL(params.fileName, FONT_DIRECTORY_URL));
      return reply.type('font/ttf').header('cache-control', 'public, max-age=31536000').send(font);
    },
  );
}
