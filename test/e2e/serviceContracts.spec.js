import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../dev/stack/viteConfig.js';
import { createPickerFiles, describeImage } from '../contracts/pickerFiles.js';
import { SERVICE_CONTRACTS } from '../contracts/serviceContracts.js';
import { expect, test } from './support/fixtures.js';
import { createPhone } from './support/phone.js';

const ENTRY_URL = new URL('../../dev/browser/services/createBrowserServices.js', import.meta.url);

let standInsScript;
let token;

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

function createDevice(page) {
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
    async readShare() {
      const file = await download;
      return {
        fileName: file.suggestedFilename(),
        text: await readFile(await file.path(), 'utf8'),
      };
    },
  };
}

/** Returns a handle on an object in the page whose methods call those of `device`. */
async function exposeDevice(page, device) {
  await page.exposeFunction('callDevice', (name, argument) => device[name](argument));
  return page.evaluateHandle(
    (names) =>
      Object.fromEntries(
        names.map((name) => [name, (argument) => window.callDevice(name, argument)]),
      ),
    Object.keys(device),
  );
}

for (const { title, run, expected } of SERVICE_CONTRACTS) {
  test(title, async ({ page, stack }) => {
    const emptyPageUrl = `${stack.appUrl}/empty`;
    await page.route(emptyPageUrl, (route) =>
      route.fulfill({ contentType: 'text/html', body: '' }),
    );
    await page.goto(emptyPageUrl);
    await page.addScriptTag({ content: standInsScript });
    const handles = {
      device: await exposeDevice(page, createDevice(page)),
      contract: await page.evaluateHandle(`({ run: ${run} })`),
    };

    const result = await page.evaluate(
      ({ contract, device }) => contract.run(window.standIns.createBrowserServices(), device),
      handles,
    );

    expect(result).toEqual(expected);
  });
}
