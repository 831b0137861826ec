import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getAccessLevel } from '../access/registerAccessControl.js';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe('Error');

function describeRoute(routeDocument) {
  const { schema, route } = routeDocument;
  const accessLevel = getAccessLevel(route.config);
  return jsonSchemaTransform({
    ...routeDocument,
    schema: {
      ...schema,
      response: { ...(schema?.response ?? { 200: z.unknown() }), default: errorSchema },
      security: accessLevel === 'public' ? [] : [{ bearerAuth: [] }],
      'x-access': accessLevel,
    },
  });
}

/** Serves an OpenAPI document for the routes that are registered after this plugin. */
export const registerOpenApi = fastifyPlugin(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dentwright API', version: '1' },
      servers: [{ url: app.config.publicUrl }],
      components: { securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Get this document' } },
    async () => app.swagger(),
  );
});
