import { readFile } from 'node:fs/promises';
import { API_PATH } from '../../../dev/browser/paths.js';
import { readPdf } from '../../support/readPdf.js';

// The app's own files and the PDF printer are on a real phone, so they need no network.
const isOnDevice = (url) => !url.pathname.startsWith(`${API_PATH}/`);
const serveFromTestProcess = async (route) => route.fulfill({ response: await route.fetch() });

function setVisibilityState(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** What a user does to a phone, as opposed to a control in the app. */
export function createPhone(page) {
  const context = page.context();

  /** Runs `triggerShare`, and returns the file or message that the app handed to the share sheet. */
  async function captureShare(triggerShare) {
    const [download] = await Promise.all([
      page.waitForEvent('download', { timeout: 60_000 }),
      triggerShare(),
    ]);
    const buffer = await readFile(await download.path());
    return { fileName: download.suggestedFilename(), buffer, text: buffer.toString() };
  }

  return {
    page,
    context,
    captureShare,

    /** Cuts the browser's network, as airplane mode does. */
    async goOffline() {
      await context.route(isOnDevice, serveFromTestProcess);
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
      await context.unroute(isOnDevice, serveFromTestProcess);
    },

    /** Kills the app and starts it again, also while offline. */
    restart: () => page.reload(),

    async foreground() {
      await setVisibilityState(page, 'hidden');
      await setVisibilityState(page, 'visible');
    },

    /** Keeps a finger on `target` until `expectedLocator` is visible. */
    async hold(target, expectedLocator = page.getByRole('dialog').first()) {
      await target.tap({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const session = await context.newCDPSession(page);
      const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
      await expectedLocator.waitFor();
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },

    async capturePdf(triggerShare) {
      const { fileName, buffer } = await captureShare(triggerShare);
      return { fileName, buffer, ...(await readPdf(buffer)) };
    },

    /** Runs `openPicker`, and picks `files`: paths, or `{name, mimeType, buffer}` objects. */
    async pickFiles(openPicker, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
  };
}
