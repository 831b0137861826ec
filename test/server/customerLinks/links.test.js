import {
  LINK_LIFETIME_DAYS,
  MAX_LINKS_PER_ESTIMATE,
} from '@dentwright/domain/approvals/customerLinks.js';
import { DAY_MS, MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { eraseMembership } from '../../../server/deletion/erasure.js';
import { finishRestore } from '../../../server/restore/finishRestore.js';
import { postTestPhoto } from '../../support/photoRequests.js';
import { searchTables } from '../../support/searchStorage.js';
import { buildCommand, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';
import { createLinkFixture } from './linkFixture.js';

const UNAVAILABLE_PAGE = {
  status: 404,
  text: expect.stringContaining('This link is no longer available'),
};

let server;
let owner;
let fixture;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  server.clock.set(Date.now());
  ({ owner } = await server.createTeam());
  fixture = await createLinkFixture(server, owner);
});

async function uploadPhoto(estimateId) {
  return (await postTestPhoto(owner, { estimateId, panelKey: 'hood' })).body.id;
}

test('shows the estimate without an account', async () => {
  expect((await fixture.openPage()).text).toMatch(
    /Summit Dent Repair.*2021 Honda Accord.*Total \$120\.00/,
  );
});

test('opening it changes nothing', async () => {
  const originalEstimate = await fixture.readEstimate();

  await fixture.openPage();

  expect(await fixture.readEstimate()).toEqual(originalEstimate);
});

test('shows no note and no override reason', async () => {
  const hood = { note: 'INTERNAL', overrideCents: 9000, overrideReason: 'INTERNAL' };
  await fixture.editEstimate({ notes: 'INTERNAL', panels: { hood } });

  const { body } = await fixture.openPage();

  expect(body).toContain('$90.00');
  expect(body).not.toContain('INTERNAL');
});

test('keeps its address out of caches, search engines and referrers', async () => {
  expect((await fixture.openPage()).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
  });
});

test('its token is not stored', async () => {
  const token = fixture.pagePath.split('/').at(-1);

  expect(await searchTables(server.db, token)).toEqual([]);
});

test('works until it expires', async () => {
  server.clock.advance(LINK_LIFETIME_DAYS * DAY_MS - MINUTE_MS);
  expect((await fixture.openPage()).status).toBe(200);

  server.clock.advance(MINUTE_MS);
  expect(await fixture.openPage()).toMatchObject(UNAVAILABLE_PAGE);
});

test.each([
  ['it is revoked', () => owner.request('DELETE', `${fixture.linksPath}/${fixture.link.id}`)],
  ['the estimate is deleted', () => fixture.editEstimate({ deletedAt: new Date().toISOString() })],
  ['the subscription lapses', () => server.setSubscription(owner.orgId, 'canceled')],
  ['the server is restored from a backup', () => finishRestore(server.app)],
])('neither opens nor approves after %s', async (description, disableLink) => {
  const page = await fixture.openPage();

  await disableLink();

  expect(await fixture.openPage()).toMatchObject(UNAVAILABLE_PAGE);
  expect(await page.submit('approve')).toMatchObject(UNAVAILABLE_PAGE);
});

describe("of a technician's estimate", () => {
  let sender;
  beforeEach(async () => {
    const team = await server.createTeam({ technicianCount: 1 });
    owner = team.owner;
    [sender] = team.technicians;
    fixture = await createLinkFixture(server, sender);
  });

  const removeSender = () => owner.request('DELETE', `/members/${sender.memberId}`);

  function reassignToOwner() {
    const payload = { estimateId: fixture.estimateId, authorId: owner.userId };
    return createSyncClient(owner).sync([buildCommand('reassignEstimate', payload)]);
  }

  const eraseSender = () =>
    server.db.transaction().execute((trx) => eraseMembership(server.app, trx, sender));

  test.each([
    ['its sender is removed', removeSender],
    ['its sender is deleted', eraseSender],
    ['the estimate is handed to someone else', reassignToOwner],
  ])('ends when %s', async (description, endAccess) => {
    expect((await fixture.openPage()).status).toBe(200);

    await endAccess();

    expect(await fixture.openPage()).toMatchObject(UNAVAILABLE_PAGE);
    expect((await owner.request('GET', fixture.linksPath)).body.items).toEqual([]);
  });

  test("outlasts the technician's removal if the owner sent it", async () => {
    const { url } = (await owner.request('POST', fixture.linksPath, {})).body;

    await removeSender();

    expect((await server.request('GET', new URL(url).pathname)).status).toBe(200);
  });
});

test('cannot be revoked through another estimate', async () => {
  const otherFixture = await createLinkFixture(server, owner);

  await owner.request('DELETE', `${otherFixture.linksPath}/${fixture.link.id}`);

  expect((await fixture.openPage()).status).toBe(200);
});

test('an estimate has a limited number of active links', async () => {
  const createLink = () => owner.request('POST', fixture.linksPath, {});
  for (let count = 1; count < MAX_LINKS_PER_ESTIMATE; count += 1) await createLink();

  expect(await createLink()).toMatchObject({ status: 409, body: { code: 'too_many_links' } });
});

describe('photos', () => {
  const requestPhoto = (photoId) => server.request('GET', `${fixture.pagePath}/photos/${photoId}`);

  test('of the estimate are listed', async () => {
    const photoId = await uploadPhoto(fixture.estimateId);

    expect((await fixture.openPage()).body).toContain(`${fixture.pagePath}/photos/${photoId}`);
  });

  test('of the estimate are served', async () => {
    const photoId = await uploadPhoto(fixture.estimateId);

    expect((await requestPhoto(photoId)).headers['content-type']).toBe('image/jpeg');
  });

  test('that were removed are not served', async () => {
    const photoId = await uploadPhoto(fixture.estimateId);
    await fixture.editEstimate({ photos: { [photoId]: { removed: true } } });

    expect((await requestPhoto(photoId)).status).toBe(404);
  });

  test('of another estimate are not served', async () => {
    const otherFixture = await createLinkFixture(server, owner);
    const photoId = await uploadPhoto(otherFixture.estimateId);

    expect((await requestPhoto(photoId)).status).toBe(404);
  });
});

test('a source at its request limit is refused, while others are served', async () => {
  await server.db.deleteFrom('throttles').execute();
  await fixture.openPage({ ip: '127.0.0.2' });
  await server.db.updateTable('throttles').set({ attemptCount: 1000 }).execute();

  expect((await fixture.openPage({ ip: '127.0.0.2' })).status).toBe(429);
  expect((await fixture.openPage({ ip: '127.0.0.3' })).status).toBe(200);
});
