import { createHmac, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import Fastify from 'fastify';
import { registerBillingPortal } from '../../../dev/billing/billingPortal.js';
import { logIn } from '../../support/accountRequests.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

let owner;
beforeEach(async () => {
  ({ owner } = await server.createTeam({ subscriptionStatus: null }));
});

const getUser = async () => (await owner.request('GET', '/me')).body;
const getTimeDaysAgo = (days) => new Date(server.clock.now() - days * DAY_MS).toISOString();

const buildEvent = (status, daysAgo = 0) => ({
  eventId: randomUUID(),
  orgId: owner.orgId,
  status,
  occurredAt: getTimeDaysAgo(daysAgo),
});

/** Signs as docs/deploying.md describes, independently of the server's own helper. */
function buildWebhookRequest(event, secret = server.config.billingSecret) {
  const body = JSON.stringify(event, null, 2);
  const timestamp = Math.floor(server.clock.now() / 1000);
  const hmac = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const signature = `t=${timestamp},v1=${hmac}`;
  return {
    body,
    headers: { 'content-type': 'application/json', 'dentwright-signature': signature },
  };
}

const postWebhook = (request) => server.request('POST', '/billing/webhook', request);
const reportEvent = (event) => postWebhook(buildWebhookRequest(event));

describe('enforcement', () => {
  test('allows work a minute before the seventh day past due ends', async () => {
    await reportEvent(buildEvent('past_due'));

    server.clock.advance(7 * DAY_MS - MINUTE_MS);

    expect((await owner.request('GET', '/estimates')).status).toBe(200);
  });

  test('refuses work a minute after the seventh day past due ends', async () => {
    await reportEvent(buildEvent('past_due'));

    server.clock.advance(7 * DAY_MS + MINUTE_MS);

    expect(await owner.request('GET', '/estimates')).toMatchObject({
      status: 403,
      body: { code: 'subscription_inactive' },
    });
  });

  test('tells the owner when the grace period ends', async () => {
    const event = buildEvent('past_due', 2);
    await reportEvent(event);

    const { graceEndsAt } = await getUser();

    expect(Date.parse(graceEndsAt) - Date.parse(event.occurredAt)).toBe(7 * DAY_MS);
  });

  test('still signs in a lapsed owner', async () => {
    await reportEvent(buildEvent('canceled'));

    expect((await logIn(server, owner)).body).toMatchObject({
      token: expect.any(String),
      user: { subscriptionActive: false, hasSubscribed: true },
    });
  });
});

describe('the webhook', () => {
  test('refuses a signature made with another secret', async () => {
    const request = buildWebhookRequest(buildEvent('active'), 'another secret');

    expect((await postWebhook(request)).body.code).toBe('invalid_signature');
  });

  test('refuses an altered body', async () => {
    const { headers, body } = buildWebhookRequest(buildEvent('canceled'));

    const response = await postWebhook({ headers, body: body.replace('canceled', 'active') });

    expect(response.body.code).toBe('invalid_signature');
  });

  test('refuses a signature older than five minutes', async () => {
    const request = buildWebhookRequest(buildEvent('active'));

    server.clock.advance(6 * MINUTE_MS);

    expect((await postWebhook(request)).body.code).toBe('invalid_signature');
  });

  test('ignores a replayed event', async () => {
    const activation = buildEvent('active');
    await reportEvent(activation);
    await reportEvent({ ...activation, eventId: randomUUID(), status: 'canceled' });

    expect((await reportEvent(activation)).body).toEqual({ duplicate: true });
    expect((await getUser()).subscriptionStatus).toBe('canceled');
  });

  test.each(['012', '021', '102', '120', '201', '210'])(
    'reaches the same state from events delivered in the order %s',
    async (order) => {
      const events = [
        buildEvent('past_due', 30),
        buildEvent('active', 25),
        buildEvent('past_due', 1),
      ];

      for (const index of order) await reportEvent(events[index]);

      expect((await getUser()).pastDueSince).toBe(events[2].occurredAt);
    },
  );

  test('does not restart the grace period on a repeated past_due', async () => {
    await reportEvent(buildEvent('past_due', 8));
    await reportEvent(buildEvent('past_due', 1));

    expect(await getUser()).toMatchObject({
      subscriptionStatus: 'past_due',
      subscriptionActive: false,
    });
  });

  test('refuses an event dated in the future', async () => {
    expect((await reportEvent(buildEvent('active', -1))).body.fields).toHaveProperty('occurredAt');
  });

  test('answers 404 for an unknown organization', async () => {
    expect((await reportEvent({ ...buildEvent('active'), orgId: randomUUID() })).status).toBe(404);
  });
});

describe('the portal link', () => {
  let portal;
  beforeAll(() => {
    const { config, clock } = server;
    portal = Fastify();
    portal.register(registerBillingPortal, {
      prefix: '/portal',
      billingSecret: config.billingSecret,
      postWebhook,
      clock,
    });
  });
  afterAll(() => portal.close());

  const getPortalUrl = async () => (await owner.request('POST', '/billing/portal')).body.url;
  const pressSubscribe = (url) =>
    portal.inject({ method: 'POST', url, payload: { status: 'active' } });

  test('lets the local portal activate the subscription', async () => {
    await pressSubscribe(await getPortalUrl());

    expect((await getUser()).subscriptionActive).toBe(true);
  });

  test('expires after 15 minutes', async () => {
    const url = await getPortalUrl();

    server.clock.advance(15 * MINUTE_MS);

    expect((await pressSubscribe(url)).statusCode).toBe(403);
  });

  test('cannot be pointed at another organization', async () => {
    const url = (await getPortalUrl()).replace(owner.orgId, randomUUID());

    expect((await pressSubscribe(url)).statusCode).toBe(403);
  });
});
