import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { PassThrough } from 'node:stream';
import Fastify from 'fastify';
import { registerHttpDefaults } from '../../../server/http/registerHttpDefaults.js';

test('a client that leaves before a compressed response causes no error log', async () => {
  const errorLogs = [];
  const app = Fastify({
    logger: { level: 'error', stream: { write: (line) => errorLogs.push(line) } },
  });
  app.decorate('config', { trustedProxies: [] });
  await app.register(registerHttpDefaults);
  const errorCode = new Promise((resolve) => {
    app.addHook('onError', async (request, reply, error) => resolve(error.code));
  });
  app.post('/', async (request, reply) => {
    clientRequest.destroy();
    await once(reply.raw, 'close');
    return reply.type('application/json').send(new PassThrough());
  });
  const clientRequest = sendHttpRequest(await app.listen({ host: '127.0.0.1', port: 0 }), {
    method: 'POST',
    headers: { 'accept-encoding': 'gzip', 'content-type': 'application/json' },
  });

  await once(clientRequest.end('{}'), 'error');

  expect(await errorCode).toBe('ERR_STREAM_PREMATURE_CLOSE');
  await app.close();
  expect(errorLogs).toEqual([]);
});
