import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient } from '../../../src/services/api/createApiClient.js';
import { postSync } from '../../../src/services/api/syncApi.js';

let server;
let handleRequest;
let api;
let sessionErrors;

function respondWith(status, body) {
  handleRequest = (request, response) => response.writeHead(status).end(JSON.stringify(body));
}

const captureError = (options) => api.request({ path: '/', ...options }).catch((error) => error);

beforeAll(async () => {
  server = createServer((request, response) => handleRequest(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

beforeEach(() => {
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApiClient({ baseUrl, appVersion: '1.2.3', proxy: false });
  api.setToken('first-token');
  sessionErrors = [];
  api.onSessionError((error) => sessionErrors.push(error.kind));
});

test('sends the token and the app version', async () => {
  handleRequest = (request, response) => response.end(JSON.stringify(request.headers));
  expect(await api.request({ path: '/' })).toMatchObject({
    authorization: 'Bearer first-token',
    'x-app-version': '1.2.3',
  });
});

test.each([
  [401, 'session_ended', 'unauthorized', ['unauthorized']],
  [403, 'subscription_inactive', 'subscriptionInactive', ['subscriptionInactive']],
  [426, 'upgrade_required', 'upgradeRequired', ['upgradeRequired']],
  [403, 'forbidden', 'refused', []],
  [503, 'unavailable', 'server', []],
])('classifies %i %s as %s', async (status, code, kind, expectedSessionErrors) => {
  respondWith(status, { code, message: 'Reason' });
  expect(await captureError()).toMatchObject({ kind, status, code, message: 'Reason' });
  expect(sessionErrors).toEqual(expectedSessionErrors);
});

test('fails a request without a response at its timeout', async () => {
  handleRequest = () => {};
  expect(await captureError({ timeoutMs: 20 })).toMatchObject({ kind: 'network' });
});

test("a proxy's 401 does not end the session", async () => {
  respondWith(401, '<html>Sign in to the Wi-Fi</html>');
  await captureError();
  expect(sessionErrors).toEqual([]);
});

test("a 401 for the previous user's token does not end the current session", async () => {
  respondWith(401, { code: 'session_ended' });
  const response = captureError();
  api.setToken('second-token');
  await response;
  expect(sessionErrors).toEqual([]);
});

test("a captive portal's 200 is not taken for a sync response", async () => {
  respondWith(200, '<html>Welcome</html>');
  await expect(postSync(api, { body: {} })).rejects.toMatchObject({ kind: 'server' });
});
