import { encodeMultipartForm, encodeUrlEncodedForm } from '../../support/formBodies.js';
import { createTestJpeg } from '../../support/photoImages.js';
import { createPopulatedTeam } from '../../support/populatedTeam.js';
import { createUniqueEmail } from '../../support/testAccounts.js';

/** Each resolves to the token with which that caller approaches the fixture's organization. */
export const CALLERS = {
  owner: async (server, { owner }) => owner.token,
  stranger: async () => undefined,
  otherOwner: async (server) => (await server.createTeam()).owner.token,
  fellowTechnician: async (server, { fellowTechnician }) => fellowTechnician.token,
  async removedMember(server, { owner, author }) {
    await owner.request('DELETE', `/members/${author.memberId}`);
    return author.token;
  },
  async lapsedOwner(server, { owner, orgId }) {
    await server.setSubscription(orgId, 'canceled');
    return owner.token;
  },
};

export async function createAccessFixture(server) {
  const team = await createPopulatedTeam(server, { technicianCount: 2 });
  const fetchAsOwner = async (...request) => (await team.owner.request(...request)).body;
  const { items: priceLists } = await fetchAsOwner('GET', '/price-lists');
  const hailList = priceLists.find(({ listType }) => listType === 'hailByPanel');

  return {
    ...team,
    fellowTechnician: team.technicians[1],
    jpeg: await createTestJpeg(),
    priceList: await fetchAsOwner('GET', `/price-lists/${hailList.id}`),
    invitationId: (await fetchAsOwner('POST', '/members', { email: createUniqueEmail() })).id,
    deletionRequestId: (await fetchAsOwner('POST', '/deletion-requests')).id,
  };
}

function encodeBody({ body, form, multipart }) {
  if (form) return encodeUrlEncodedForm(form);
  return multipart ? encodeMultipartForm(multipart) : { body };
}

/** Sends the `request` that a row of ROUTE_TABLE built for `route`. */
export async function sendTableRequest(server, { route, token, request = {} }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (match, name) => request.params[name]);
  const url = `${path}?${new URLSearchParams(request.query)}`;
  return server.request(method, url, { token, ...(await encodeBody(request)) });
}
