import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../dev/stack/viteConfig.js';
import { createPickerFiles, describeImage } from '../contracts/pickerFiles.js';
import { SERVICE_CONTRACTS } from '../contracts/serviceContracts.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { BLANK_PAGE_NAME } from './support/pagePool.js';
import { createPhone } from './support/phone.js';

const ENTRY_URL = new URL('./support/standInsPage.js', import.meta.url);

let standInsScript;
let token;

const test = baseTest.extend({
  /** A page of the app's origin with the stand-ins, and a handle on its `Device`. */
  standInsPage: async ({ pagePool }, use) => {
    const page = await pagePool.acquirePage();
    await page.goto(BLANK_PAGE_NAME);
    await page.addScriptTag({ content: standInsScript });
    const methods = createRemoteDeviceMethods(page);
    const binding = await page.exposeFunction('callDevice', (name, argument) =>
      methods[name](argument),
    );
    const device = await page.evaluateHandle(
      (names) => window.standIns.createPageDevice(names),
      Object.keys(methods),
    );

    await use({ page, device });

    await binding.dispose();
    page.removeAllListeners('download').removeAllListeners('filechooser');
    page.context().removeAllListeners('page');
    await pagePool.releasePage(page);
  },
});

test.beforeAll(async ({ server }) => {
  const lib = { entry: fileURLToPath(ENTRY_URL), name: 'standIns', formats: ['iife'] };
  const [{ output }] = await build(
    mergeConfig(createViteConfig('production'), {
      define: { 'process.env.NODE_ENV': '"production"' },
      build: { lib, write: false, minify: false },
    }),
  );
  standInsScript = output[0].code;
  token = (await server.createTeam()).owner.token;
});

function createRemoteDeviceMethods(page) {
  const phone = createPhone(page);
  const download = new Promise((resolve) => page.once('download', resolve));
  const openedPage = new Promise((resolve) => page.context().once('page', resolve));
  let chosenFiles = [];

  page.on('filechooser', (chooser) =>
    chosenFiles.length > 0
      ? chooser.setFiles(chosenFiles)
      : chooser.element().dispatchEvent('cancel'),
  );

  return {
    describeImage,
    foreground: phone.foreground,
    getToken: () => token,
    setConnected: (isConnected) => page.context().setOffline(!isConnected),
    readOpenedUrl: async () => (await openedPage).url(),
    async setPickerChoice(fileNames) {
      chosenFiles = await createPickerFiles(fileNames);
    },
    async readFileDataUri(fileName) {
      const [{ mimeType, buffer }] = await createPickerFiles([fileName]);
      return `data:${mimeType};base64,${buffer.toString('base64')}`;
    },
    async readShare() {
      const file = await download;
      return {
        fileName: file.suggestedFilename(),
        text: await readFile(await file.path(), 'utf8'),
      };
    },
  };
}

for (const { title, run, expected } of SERVICE_CONTRACTS) {
  test(title, async ({ standInsPage: { page, device } }) => {
    const handles = { device, contract: await page.evaluateHandle(`({ run: ${run} })`) };

    const result = await page.evaluate(
      ({ contract, device }) => contract.run(window.standIns.createBrowserServices(), device),
      handles,
    );

    expect(result).toEqual(expected);
  });
}
