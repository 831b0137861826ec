import { API_PATH } from '../browser/paths.js';
import { drawDentPhoto } from '../sampleData/drawDentPhoto.js';

// Steps that act on the phone or its network rather than on a control.

// The parameter switches the font scale emulation on.
export const startApp =
  (path = '/') =>
  ({ page }) =>
    page.goto(`${path}?fontScale=1`);
export const openPublicPage =
  (path) =>
  ({ page }) =>
    page.goto(`${API_PATH}${path}`);
export const goOffline = () => (phone) => phone.goOffline();
export const goOnline = () => (phone) => phone.goOnline();

/** Fails every write to the local store until the app restarts. */
export const fillStorage =
  () =>
  ({ page }) =>
    page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The storage is full', 'QuotaExceededError');
      };
    });

/** Runs `step`, which must open the photo picker, and picks a photo of a dent. */
export const pickPhoto = (step) => async (phone) => {
  const file = { name: 'dent.jpg', mimeType: 'image/jpeg', buffer: await drawDentPhoto(0) };
  await phone.pickFiles(() => step(phone), [file]);
};

const routeRequests =
  (path, handleRoute) =>
  ({ page }) =>
    page.route(`**${API_PATH}${path}`, handleRoute);

export const stallRequests = (path) => routeRequests(path, () => {});
export const abortRequests = (path) => routeRequests(path, (route) => route.abort());
export const restoreRequests = (path) => routeRequests(path, (route) => route.continue());
export const stubResponse = (path, status, json) =>
  routeRequests(path, (route) => route.fulfill({ status, json }));

export const refuseChanges = (message) =>
  routeRequests('/sync', async (route) => {
    const { changes, ...body } = route.request().postDataJSON();
    const response = await route.fetch({ postData: { ...body, changes: [] } });
    const results = changes.map(({ id }) => ({
      id,
      status: 'refused',
      code: 'forbidden',
      message,
    }));
    await route.fulfill({ json: { ...(await response.json()), results } });
  });

/** Opens a new approval link of the newest estimate that matches `search`. */
export const openApprovalLink =
  (search, party) =>
  async ({ page, request }) => {
    const { items } = await request('GET', `/estimates?${new URLSearchParams({ search })}`);
    const { url } = await request('POST', `/estimates/${items[0].id}/links`, { party });
    await page.goto(url);
  };
