import { listActiveApprovals } from '@dentwright/domain/approvals/approvals.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { startTestServer } from '../../support/testServer.js';
import { createLinkFixture } from './linkFixture.js';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await server.createTeam());
});

afterAll(() => server.close());

const createLink = (options) => createLinkFixture(server, owner, options);
const submitDecision = async (fixture, ...answer) => (await fixture.openPage()).submit(...answer);
const readApprovals = async (fixture) => listActiveApprovals(await fixture.readEstimate());

async function createSupplementLink() {
  const fixture = await createLink({ party: 'insurer' });
  await fixture.setStatus('approved');
  await fixture.editEstimate(buildPricePatch(15000));
  return fixture;
}

describe('approving', () => {
  test('records who approved, how, and the total', async () => {
    const fixture = await createLink({ party: 'insurer' });

    await submitDecision(fixture, 'approve');

    expect(await readApprovals(fixture)).toMatchObject([
      {
        party: 'insurer',
        approverName: 'Morgan Ellis',
        method: 'link',
        priced: { totalCents: 12000 },
      },
    ]);
  });

  test('replaces the form with a confirmation', async () => {
    const fixture = await createLink();

    await submitDecision(fixture, 'approve');

    expect(await fixture.openPage()).toMatchObject({
      hasForm: false,
      text: expect.stringContaining('Approved By Morgan Ellis (customer)'),
    });
  });

  test('twice at once records one approval', async () => {
    const fixture = await createLink();
    const page = await fixture.openPage();

    await Promise.all([page.submit('approve'), page.submit('approve')]);

    expect(await readApprovals(fixture)).toHaveLength(1);
  });

  test('confirms an approval that only the shop had recorded', async () => {
    const fixture = await createLink();
    await fixture.setStatus('approved');

    await submitDecision(fixture, 'approve');

    expect(await readApprovals(fixture)).toMatchObject([
      { method: 'marked' },
      { method: 'link', supplementNumber: 0 },
    ]);
  });

  test('a changed price approves Supplement 1', async () => {
    const fixture = await createSupplementLink();

    await submitDecision(fixture, 'approve');

    expect((await readApprovals(fixture))[1]).toMatchObject({
      supplementNumber: 1,
      priced: { totalCents: 15000 },
    });
  });

  test('without a name asks for one', async () => {
    const page = await submitDecision(await createLink(), 'approve', '  ');

    expect(page).toMatchObject({ status: 400, text: expect.stringContaining('Enter your name') });
  });

  test('without a name records nothing', async () => {
    const fixture = await createLink();
    await submitDecision(fixture, 'approve', '  ');

    expect(await readApprovals(fixture)).toEqual([]);
  });

  test('is not offered while damage has no price', async () => {
    const fixture = await createLink({ panels: { roof: { hailCount: 40 } } });

    expect(await fixture.openPage()).toMatchObject({
      hasForm: false,
      text: expect.stringContaining('This estimate is incomplete'),
    });
  });
});

describe('after a change that the reader has not seen', () => {
  test.each([
    ['price', (fixture) => fixture.editEstimate(buildPricePatch(15000))],
    ['vehicle', (fixture) => fixture.editEstimate({ model: 'Civic' })],
    ['terms', (fixture) => fixture.editSettings({ terms: 'No guarantee' })],
  ])('to the %s, approving records nothing', async (description, makeChange) => {
    const fixture = await createLink();
    const page = await fixture.openPage();
    await makeChange(fixture);

    expect((await page.submit('approve')).status).toBe(409);
    expect(await readApprovals(fixture)).toEqual([]);
  });

  async function approveStalePrice(fixture) {
    const stalePage = await fixture.openPage();
    await fixture.editEstimate(buildPricePatch(15000));
    return stalePage.submit('approve');
  }

  test('the reader is shown the new version', async () => {
    const page = await approveStalePrice(await createLink());

    expect(page.text).toMatch(/This estimate has changed.*Approve \$150\.00/);
  });

  test('the reader can approve the new version', async () => {
    const fixture = await createLink();
    const page = await approveStalePrice(fixture);
    await page.submit('approve');

    expect(await readApprovals(fixture)).toMatchObject([{ priced: { totalCents: 15000 } }]);
  });
});

test('a new internal note does not stop an approval', async () => {
  const fixture = await createLink();
  const page = await fixture.openPage();
  await fixture.editEstimate({ notes: 'Call first' });

  await page.submit('approve');

  expect(await readApprovals(fixture)).toHaveLength(1);
});

describe('declining', () => {
  test('flags a draft as declined', async () => {
    const fixture = await createLink();

    await submitDecision(fixture, 'decline');

    expect(await fixture.readEstimate()).toMatchObject({ status: 'draft', declined: true });
  });

  test('a supplement leaves the earlier approval in force', async () => {
    const fixture = await createSupplementLink();

    await submitDecision(fixture, 'decline');

    expect((await fixture.openPage()).text).toContain('Declined By Morgan Ellis (insurer)');
    expect(await readApprovals(fixture)).toMatchObject([{ priced: { totalCents: 12000 } }]);
  });

  test('does not stop a later approval', async () => {
    const fixture = await createLink();
    await submitDecision(fixture, 'decline');

    await submitDecision(fixture, 'approve');

    expect(await fixture.readEstimate()).toMatchObject({ status: 'approved', declined: false });
  });
});

test('a link takes 20 answers an hour', async () => {
  const page = await (await createLink()).openPage();
  for (let count = 0; count < 20; count += 1) await page.submit('decline');

  expect((await page.submit('decline')).status).toBe(429);
});
