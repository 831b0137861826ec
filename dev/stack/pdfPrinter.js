import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium.js';

const MAX_DOCUMENT_BYTES = 200 * 1024 * 1024;
const PAGE_MARGIN = { top: '0.5in', right: '0.5in', bottom: '0.5in', left: '0.5in' };
const BODY_SCHEMA = {
  type: 'object',
  required: ['html'],
  properties: { html: { type: 'string' } },
};

/** A Fastify plugin that prints HTML with Chromium, as a phone does with its own web view. */
export async function registerPdfPrinter(listener) {
  let browserPromise = null;

  async function printPdf(html) {
    browserPromise ??= chromium.launch({
      ...getChromiumLaunchOptions(),
      handleSIGINT: false,
      handleSIGTERM: false,
    });
    const browser = await browserPromise;
    // Offline, because a document must print on a phone with no connection.
    const page = await browser.newPage({ offline: true });
    try {
      await page.setContent(html);
      return await page.pdf({
        format: 'Letter',
        margin: PAGE_MARGIN,
        preferCSSPageSize: true,
        printBackground: true,
      });
    } finally {
      await page.close();
    }
  }

  listener.post(
    '/',
    { bodyLimit: MAX_DOCUMENT_BYTES, schema: { body: BODY_SCHEMA } },
    async (request, reply) => reply.type('application/pdf').send(await printPdf(request.body.html)),
  );

  listener.addHook('onClose', async () => {
    const browser = await browserPromise;
    await browser?.close();
  });
}
