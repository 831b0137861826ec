import { postForm } from '../../support/accountRequests.js';
import { getHtmlText } from '../../support/getHtmlText.js';
import { buildPricePatch } from '../../support/memoryOrganization.js';
import { buildEdit, createSyncClient } from '../../support/syncClient.js';

/** Creates an estimate of 120.00 as `account`, and a link to it. */
export async function createLinkFixture(server, account, { party, ...patch } = {}) {
  const client = createSyncClient(account);
  const estimateId = await client.createEstimate({ ...buildPricePatch(12000), ...patch });
  const linksPath = `/estimates/${estimateId}/links`;
  const { body: link } = await account.request('POST', linksPath, { party });
  const pagePath = new URL(link.url).pathname;

  /** `submit` posts the form of this very response, as a browser that still shows it would. */
  function parsePage(response) {
    const versionHash = response.body.match(/name="versionHash" value="([^"]+)"/)?.[1];
    async function submit(decision, approverName = 'Morgan Ellis') {
      return parsePage(await postForm(server, pagePath, { decision, approverName, versionHash }));
    }
    return { ...response, text: getHtmlText(response.body), hasForm: Boolean(versionHash), submit };
  }

  return {
    estimateId,
    link,
    linksPath,
    pagePath,
    openPage: async (options) => parsePage(await server.request('GET', pagePath, options)),
    editEstimate: (editPatch) => client.applyChanges([buildEdit(estimateId, editPatch)]),
    editSettings: (editPatch) =>
      client.applyChanges([buildEdit('organization', editPatch, { kind: 'settings' })]),
    setStatus: (status) => account.request('PATCH', `/estimates/${estimateId}`, { status }),
    readEstimate: () => server.app.records.find(account.orgId, 'estimate', estimateId),
  };
}
