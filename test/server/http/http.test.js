import { countStatuses } from '../../support/accountRequests.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({
    env: { TRUSTED_PROXIES: '127.0.0.1', MINIMUM_APP_VERSION: '1.9.0' },
  });
});
afterAll(() => server.close());

const sendThroughProxy = (method, url, { headers, ...options } = {}) =>
  server.request(method, url, {
    ...options,
    headers: { 'x-forwarded-proto': 'https', ...headers },
  });

describe('behind a proxy', () => {
  test('refuses a request that reached the proxy in cleartext', async () => {
    const headers = { 'x-forwarded-proto': 'http' };

    expect((await sendThroughProxy('GET', '/me', { headers })).body.code).toBe('tls_required');
  });

  test('ignores forwarding headers from an undeclared address', async () => {
    expect((await sendThroughProxy('GET', '/me', { ip: '127.0.0.2' })).body.code).toBe(
      'tls_required',
    );
  });

  test('answers a direct readiness probe', async () => {
    expect((await server.request('GET', '/ready')).status).toBe(200);
  });

  test('throttles by the forwarded address', async () => {
    const logInFrom = (address) =>
      sendThroughProxy('POST', '/auth/login', {
        body: { email: 'nobody@shop.test', password: 'guess' },
        headers: { 'x-forwarded-for': address },
      });
    await countStatuses(10, () => logInFrom('127.0.2.1'));

    expect((await logInFrom('127.0.2.1')).status).toBe(429);
    expect((await logInFrom('127.0.2.2')).status).toBe(404);
  });
});

test.each([
  ['1.8.12', 'upgrade_required'],
  ['1.9.0', 'unauthorized'],
  ['1.10.0', 'unauthorized'],
])('with a minimum of 1.9.0, app version %s gets %s', async (version, expectedCode) => {
  const headers = { 'x-app-version': version };

  expect((await sendThroughProxy('GET', '/me', { headers })).body.code).toBe(expectedCode);
});

describe('a malformed body', () => {
  const postBody = (body, contentType = 'application/json') =>
    sendThroughProxy('POST', '/auth/register', { body, headers: { 'content-type': contentType } });

  test.each([
    ['truncated JSON', '{"name":', 'bad_request'],
    ['nothing', '', 'invalid_input'],
    ['a __proto__ key', '{"__proto__":{}}', 'bad_request'],
    ['null', 'null', 'invalid_input'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 'invalid_input'],
  ])('of %s gets a 400', async (description, body, code) => {
    expect(await postBody(body)).toMatchObject({ status: 400, body: { code } });
  });

  test.each(['\\u0000', '\\ud800'])('with %s names the field', async (escape) => {
    expect(Object.keys((await postBody(`{"name":"Ada${escape}"}`)).body.fields)).toEqual(['name']);
  });

  test('of an unknown type gets a 415', async () => {
    expect(await postBody('<a/>', 'application/xml')).toMatchObject({
      status: 415,
      body: { code: 'unsupported_media_type' },
    });
  });

  test('that is too large names the limit', async () => {
    expect(await postBody(' '.repeat(2 ** 21))).toMatchObject({
      status: 413,
      body: { message: 'The request is over the limit of 1 MB' },
    });
  });
});

test('the OpenAPI document describes a route from its schema', async () => {
  const { paths } = (await sendThroughProxy('GET', '/openapi.json')).body;

  const { schema } = paths['/auth/register'].post.requestBody.content['application/json'];

  expect(schema.required).toEqual(['name', 'email', 'password', 'businessName']);
});
