import { startTestServer } from '../../support/testServer.js';
import { createAccessFixture, sendTableRequest } from './accessFixture.js';
import { ROUTE_TABLE } from './routeTable.js';

const MALFORMED_VALUES = [null, '', '\0', '\ud800', 'x'.repeat(20_000), -1, 1e30, [[]], { a: 1 }];
const MALFORMED_PARAMS = ['%00', '%ED%A0%80', '%', '__proto__', 'constructor', 'x'.repeat(500)];
const ROUTES_WITH_INPUT = ROUTE_TABLE.filter(([, , buildRequest]) => buildRequest);

let server;
let fixture;

beforeAll(async () => {
  server = await startTestServer();
  fixture = await createAccessFixture(server);
});
afterAll(() => server.close());

/** Yields a copy of `request` for each malformed value of each of its fields. */
function* generateMalformedRequests(request) {
  for (const [part, fields] of Object.entries(request)) {
    for (const name of Object.keys(fields ?? {})) {
      for (const value of part === 'params' ? MALFORMED_PARAMS : MALFORMED_VALUES) {
        yield { ...request, [part]: { ...fields, [name]: value } };
      }
    }
  }
}

test.each(ROUTES_WITH_INPUT)(
  '%s gives no server error for malformed input',
  async (route, statuses, buildRequest) => {
    const { token } = fixture.owner;
    for (const request of generateMalformedRequests(buildRequest(fixture))) {
      const { status } = await sendTableRequest(server, { route, token, request });
      expect(status).toBeLessThan(500);
    }
  },
);
