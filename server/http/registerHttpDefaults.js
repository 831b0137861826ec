import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import fastifyPlugin from 'fastify-plugin';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sendJsonError, sendNotFound } from '../errors/errorHandler.js';
import { requireSupportedAppVersion } from './appVersion.js';
import { rejectUnstorableInput } from './rejectUnstorableInput.js';
import { requireHttps } from './requireHttps.js';

// Public pages are plain HTML forms, so no script source is allowed.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    fontSrc: ["'self'", 'data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

// Built once. @fastify/helmet would parse the policy again for every request.
const setSecurityHeaders = helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY });

// On sync pages, level 4 takes 60% of the default's time for 7% more bytes.
const ZLIB_OPTIONS = { level: 4 };

async function disableCachingByDefault(request, reply) {
  reply.header('cache-control', 'no-store');
}

/** Many clients declare JSON on every request, so an empty body counts as no body. */
function registerJsonParser(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
}

/** Validation, errors, security headers and compression for every route. */
export const registerHttpDefaults = fastifyPlugin(async (app) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendJsonError);
  app.setNotFoundHandler(sendNotFound);

  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: ZLIB_OPTIONS,
  });
  await app.register(formbody);
  registerJsonParser(app);

  app.addHook('onRequest', disableCachingByDefault);
  if (app.config.trustedProxies.length > 0) app.addHook('onRequest', requireHttps);
  app.addHook('onRequest', requireSupportedAppVersion);
  app.addHook('preValidation', rejectUnstorableInput);
  app.addHook('preClose', async () => {
    // Fastify closes only the connections that are idle now. The others would delay the shutdown
    // for the whole keep-alive timeout after their last response.
    app.server.keepAliveTimeout = 1;
  });
});
