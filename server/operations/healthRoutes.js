import { access, constants } from 'node:fs/promises';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../errors/ApiError.js';

// Orchestrators probe the process directly, not through the TLS proxy.
const PROBE_OPTIONS = { config: { access: 'public', allowsCleartext: true }, logLevel: 'silent' };
const response = { 200: z.object({ status: z.literal('ok') }) };

export async function registerHealthRoutes(app) {
  app.get(
    '/health',
    { ...PROBE_OPTIONS, schema: { summary: 'Check that the process is running', response } },
    async () => ({ status: 'ok' }),
  );

  app.get(
    '/ready',
    { ...PROBE_OPTIONS, schema: { summary: 'Check the database and the directories', response } },
    async () => {
      try {
        await sql`SELECT 1`.execute(app.db);
        await access(app.config.mediaDirectory, constants.W_OK);
        await access(app.config.ledgerDirectory, constants.W_OK);
      } catch (error) {
        app.log.warn({ err: error }, 'readiness check failed');
        throw new ApiError(503, 'unavailable', 'The server is not ready');
      }
      return { status: 'ok' };
    },
  );
}
