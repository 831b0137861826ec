import { mkdir, rm } from 'node:fs/promises';
import { MINUTE_MS } from '@dentwright/domain/dates/durations.js';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { logIn } from '../../support/accountRequests.js';
import { createPopulatedTeam } from '../../support/populatedTeam.js';
import { buildCreation, createSyncClient } from '../../support/syncClient.js';
import { startTestServer } from '../../support/testServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.close());

const createExportUrl = async (token) =>
  (await server.request('POST', '/exports', { token })).body.url;

describe("a lapsed owner's export", () => {
  let team, records, files;
  beforeAll(async () => {
    team = await createPopulatedTeam(server);
    await createPopulatedTeam(server);
    const client = createSyncClient(team.owner);
    await client.sync(
      Array.from({ length: 250 }, () => buildCreation({ customerName: '=1+1\n+1' })),
    );
    records = client.listRecords();
    await server.setSubscription(team.orgId, 'canceled');

    const response = await fetch(await createExportUrl(team.owner.token));
    files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  });

  const readCsvRows = () => Papa.parse(strFromU8(files['estimates.csv']), { header: true }).data;

  test("holds exactly the organization's records", () => {
    const exportedRecords = Object.keys(files)
      .filter((name) => name.startsWith('records/'))
      .flatMap((name) => JSON.parse(strFromU8(files[name])));
    const serializeRecords = (list) => list.map((record) => JSON.stringify(record)).sort();

    expect(serializeRecords(exportedRecords)).toEqual(serializeRecords(records));
  });

  test('holds each photo as stored', async () => {
    const { orgId, draft, photoId } = team;
    const storedPhoto = await server.app.media.readPhoto({ orgId, estimateId: draft.id, photoId });

    const exportedPhoto = files[`photos/${draft.number}_${draft.id}/hood_${photoId}.jpg`];

    expect(storedPhoto.equals(exportedPhoto)).toBe(true);
  });

  test('lists the team without password hashes', () => {
    const members = strFromU8(files['members.json']);

    expect(members).toContain(team.author.email);
    expect(members).not.toContain('argon2');
  });

  test('has a spreadsheet row for each estimate', () => {
    expect(readCsvRows()).toHaveLength(254);
  });

  test('gives totals in dollars', () => {
    expect(readCsvRows().find(({ id }) => id === team.draft.id).total).toBe('100.00');
  });

  test('keeps a name that starts with = as text, also over two lines', () => {
    expect(readCsvRows().map(({ customerName }) => customerName)).toContain("'=1+1\n+1");
  });
});

describe('an export link', () => {
  test('expires after ten minutes', async () => {
    const { owner } = await server.createTeam();
    const url = await createExportUrl(owner.token);

    server.clock.advance(10 * MINUTE_MS);

    expect((await server.request('GET', url)).status).toBe(404);
  });

  test('stops working when its session ends', async () => {
    const { owner } = await server.createTeam();
    const { token } = (await logIn(server, owner)).body;
    const url = await createExportUrl(token);

    await server.request('POST', '/auth/logout', { token });

    expect((await server.request('GET', url)).status).toBe(401);
  });
});

test('the download fails instead of ending as a partial archive when a photo is unreadable', async () => {
  const { owner, orgId, draft, photoId } = await createPopulatedTeam(server);
  const photoPath = server.app.media.getPhotoPath({ orgId, estimateId: draft.id, photoId });
  await rm(photoPath);
  await mkdir(photoPath);

  const download = fetch(await createExportUrl(owner.token)).then((response) => response.blob());

  await expect(download).rejects.toMatchObject({ name: 'TypeError' });
});
