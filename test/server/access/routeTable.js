import { ESTIMATE_FIELDS } from '../../support/syncClient.js';
import { TEST_PASSWORD } from '../../support/testAccounts.js';

/** The status that each caller gets. `owner` shows that the request itself is well formed. */
const expectStatuses = (owner, otherOwner, fellowTechnician, lapsedOwner = 403) => ({
  stranger: 401,
  removedMember: 401,
  owner,
  otherOwner,
  fellowTechnician,
  lapsedOwner,
});

/** For public routes, where a token makes no difference. */
const expectForAll = (status) => ({
  ...expectStatuses(status, status, status, status),
  stranger: status,
  removedMember: status,
});

const withBody = (body) => () => ({ body });
const withDraft =
  (body) =>
  ({ draft }) => ({ params: { id: draft.id, panelKey: 'roof' }, body });
const withPriceList =
  (body) =>
  ({ priceList }) => ({ params: { id: priceList.id }, body });
const withInvitation = ({ invitationId }) => ({ params: { id: invitationId } });
const withPhoto = ({ draft, photoId }) => ({
  params: { id: photoId },
  query: { estimateId: draft.id },
});
const withLinkIdAsToken = ({ customerLink, photoId }) => ({
  params: { token: customerLink.id, photoId },
});

const buildGuess = ({ owner }) => ({
  email: owner.email,
  password: 'a guessed password',
  code: '12345678',
  name: 'Guesser',
  businessName: 'Guesser',
  intent: 'delete',
});
const withGuess = (fixture) => ({ body: buildGuess(fixture) });

/**
 * Every route as `[route, expected statuses, buildRequest?]`. `buildRequest(fixture)` returns
 * `{params, query, body | form | multipart}`. Rows run in order, so deletions come last.
 */
export const ROUTE_TABLE = [
  ['GET /health', expectForAll(200)],
  ['GET /ready', expectForAll(200)],
  ['GET /openapi.json', expectForAll(200)],
  ['GET /privacy', expectForAll(200)],
  ['GET /fonts/:fileName', expectForAll(200), () => ({ params: { fileName: 'Barlow-Bold.ttf' } })],
  [
    'GET /open/:action',
    expectForAll(200),
    () => ({ params: { action: 'join' }, query: { email: 'new@shop.test', code: '12345678' } }),
  ],
  ['GET /delete-account', expectForAll(200)],
  ['POST /delete-account', expectForAll(200), (fixture) => ({ form: buildGuess(fixture) })],
  ['POST /delete-account/confirm', expectForAll(400), (fixture) => ({ form: buildGuess(fixture) })],
  [
    'GET /membership-status',
    expectForAll(200),
    ({ orgId, author }) => ({ query: { orgId, userId: author.userId } }),
  ],
  ['POST /auth/register', expectForAll(409), withGuess],
  ['POST /auth/login', expectForAll(401), withGuess],
  ['POST /auth/reset', expectForAll(204), withGuess],
  ['POST /auth/reset/confirm', expectForAll(400), withGuess],
  ['POST /auth/join', expectForAll(400), withGuess],
  [
    'POST /billing/webhook',
    expectForAll(401),
    ({ orgId }) => ({ body: { orgId, status: 'active' } }),
  ],
  ['GET /exports/download', expectForAll(404), ({ orgId }) => ({ query: { reference: orgId } })],
  // No session stands in for a customer link's token, and neither does the link's id.
  ['GET /e/:token', expectForAll(404), withLinkIdAsToken],
  ['POST /e/:token', expectForAll(404), withLinkIdAsToken],
  ['GET /e/:token/photos/:photoId', expectForAll(404), withLinkIdAsToken],

  ['GET /me', expectStatuses(200, 200, 200, 200)],
  ['PATCH /me', expectStatuses(200, 200, 200), withBody({ name: 'New Name' })],
  [
    'POST /auth/password',
    expectStatuses(204, 204, 204),
    withBody({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
  ],
  ['POST /billing/portal', expectStatuses(200, 200, 403, 200)],
  ['GET /export', expectStatuses(200, 200, 403, 200)],
  ['POST /exports', expectStatuses(200, 200, 403, 200)],
  ['GET /deletion-requests', expectStatuses(200, 200, 200, 200)],
  ['POST /deletion-requests', expectStatuses(201, 201, 201, 201)],
  ['GET /members', expectStatuses(200, 200, 403)],
  ['POST /members', expectStatuses(201, 201, 403), withBody({ email: 'new@shop.test' })],
  ['POST /members/:id/resend', expectStatuses(200, 404, 403), withInvitation],

  ['GET /org-settings', expectStatuses(200, 200, 200)],
  ['PUT /org-settings', expectStatuses(200, 200, 403), withBody({ aluminumPct: 30 })],
  ['GET /price-cells', expectStatuses(200, 200, 200)],
  [
    'PUT /price-cells',
    expectStatuses(200, 200, 403),
    withBody({ items: [{ workType: 'retail', size: 'dime', bracket: '1', priceCents: 100 }] }),
  ],
  ['GET /price-lists', expectStatuses(200, 200, 200)],
  [
    'POST /price-lists',
    expectStatuses(201, 201, 403),
    ({ priceList }) => ({ body: { name: 'New list', prices: priceList.prices } }),
  ],
  [
    'POST /price-lists/import',
    expectStatuses(200, 200, 403),
    () => ({ multipart: { file: new File(['Panel,Count,Dime\nHood,1-5,80'], 'matrix.csv') } }),
  ],
  ['GET /price-lists/:id', expectStatuses(200, 404, 200), withPriceList()],
  ['GET /price-lists/:id/export', expectStatuses(200, 404, 403), withPriceList()],
  ['PATCH /price-lists/:id', expectStatuses(200, 404, 403), withPriceList({ name: 'Renamed' })],
  [
    'POST /price-lists/:id/duplicate',
    expectStatuses(201, 404, 403),
    withPriceList({ name: 'Copy' }),
  ],
  [
    'POST /price-list-versions',
    expectStatuses(200, 404, 403),
    ({ priceList: { id, currentVersionId, prices } }) => ({
      body: { items: [{ priceListId: id, baseVersionId: currentVersionId, prices }] },
    }),
  ],

  ['POST /sync', expectStatuses(200, 200, 200), withBody({ position: null, changes: [] })],
  ['POST /number-series', expectStatuses(200, 200, 200)],
  ['GET /estimates', expectStatuses(200, 200, 200)],
  ['GET /estimates/:id', expectStatuses(200, 404, 404), withDraft()],
  ['PATCH /estimates/:id', expectStatuses(200, 404, 404), withDraft({ color: 'Red' })],
  ['PUT /estimates/:id/panels/:panelKey', expectStatuses(200, 404, 404), withDraft({ dime: 1 })],
  ['GET /estimates/:id/links', expectStatuses(200, 404, 404), withDraft()],
  ['POST /estimates/:id/links', expectStatuses(201, 404, 404), withDraft({ party: 'insurer' })],
  ['GET /photos', expectStatuses(200, 404, 404), withPhoto],
  ['GET /photos/:id', expectStatuses(200, 404, 404), withPhoto],
  [
    'POST /photos',
    expectStatuses(201, 404, 404),
    ({ draft, jpeg }) => ({
      multipart: { estimateId: draft.id, panelKey: 'roof', file: new File([jpeg], 'roof.jpg') },
    }),
  ],

  [
    'DELETE /estimates/:id/links/:linkId',
    expectStatuses(204, 404, 404),
    ({ draft, customerLink }) => ({ params: { id: draft.id, linkId: customerLink.id } }),
  ],
  ['DELETE /photos/:id', expectStatuses(204, 404, 404), withPhoto],
  ['DELETE /estimates/:id', expectStatuses(204, 404, 404), withDraft()],
  // Ids are scoped to an organization, so the other owner creates an estimate of their own.
  [
    'PUT /estimates/:id',
    expectStatuses(200, 200, 404),
    ({ approvedEstimate }) => ({ params: { id: approvedEstimate.id }, body: ESTIMATE_FIELDS }),
  ],
  ['DELETE /members/:id', expectStatuses(204, 404, 403), withInvitation],
  [
    'DELETE /deletion-requests/:id',
    expectStatuses(204, 404, 404, 204),
    ({ deletionRequestId }) => ({ params: { id: deletionRequestId } }),
  ],
  ['POST /auth/logout', expectStatuses(204, 204, 204, 204)],
];
