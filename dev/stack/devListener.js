import Fastify from 'fastify';
import { registerBillingPortal } from '../billing/billingPortal.js';
import { BILLING_PORTAL_PATH, PDF_PRINTER_PATH } from '../browser/paths.js';
import { registerPdfPrinter } from './pdfPrinter.js';

/** Serves what exists only in development: the PDF printer, and a billing portal for the API `app`. */
export async function startDevListener(app) {
  async function postWebhook({ headers, body }) {
    const response = await app.inject({ method: 'POST', url: '/billing/webhook', headers, body });
    if (response.statusCode >= 300) {
      throw new Error(
        `The billing webhook responded with ${response.statusCode}: ${response.body}`,
      );
    }
  }

  const listener = Fastify({ logger: { level: 'error' }, forceCloseConnections: true });
  listener.register(registerPdfPrinter, { prefix: PDF_PRINTER_PATH });
  listener.register(registerBillingPortal, {
    prefix: BILLING_PORTAL_PATH,
    billingSecret: app.config.billingSecret,
    clock: app.clock,
    postWebhook,
  });
  const url = await listener.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => listener.close() };
}
