import { DOMParser } from '@xmldom/xmldom';
import { LOGO_SVG } from '@dentwright/domain/brand/logoSvg.js';
import { lightColors } from '../../src/components/theme/colors.js';
import { linking } from '../../src/navigation/linking.js';
import { APP_MANIFEST, readDependencyFiles, readProjectFile } from '../support/projectFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';

const parseXml = (text) => new DOMParser().parseFromString(text.trim(), 'text/xml');
const readXml = (path) => parseXml(readProjectFile(`${MAIN_DIRECTORY}/${path}`));
const listElements = (parent, tagName) => [...parent.getElementsByTagName(tagName)];
const getName = (element) => element.getAttribute('android:name').split('.').pop();

const manifest = readXml('AndroidManifest.xml');
const [application] = listElements(manifest, 'application');
const buildScript = readProjectFile('android/app/build.gradle');
const mainActivity = readProjectFile(`${MAIN_DIRECTORY}/java/com/dentwright/app/MainActivity.kt`);

function getResource(tagName, name) {
  const elements = listElements(readXml(`res/values/${tagName}s.xml`), tagName);
  return elements.find((element) => element.getAttribute('name') === name).textContent;
}

test('the names are those of app.json', () => {
  expect(getResource('string', 'app_name')).toBe(APP_MANIFEST.displayName);
  expect(mainActivity).toContain(`getMainComponentName(): String = "${APP_MANIFEST.name}"`);
});

test("merging the libraries' manifests leaves only the permissions that the app uses", () => {
  const libraryManifests = readDependencyFiles(['android/src'], /AndroidManifest\w*\.xml$/).map(
    parseXml,
  );
  const permissions = [manifest, ...libraryManifests].flatMap((xml) =>
    listElements(xml, 'uses-permission'),
  );
  const removedNames = permissions
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map(getName);

  const mergedNames = permissions.map(getName).filter((name) => !removedNames.includes(name));

  expect(libraryManifests).not.toEqual([]);
  expect(new Set(mergedNames)).toEqual(
    new Set(['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']),
  );
});

test.each([
  ['allowBackup', 'false'],
  ['dataExtractionRules', '@xml/data_extraction_rules'],
  ['supportsRtl', 'false'],
  ['usesCleartextTraffic', '${usesCleartextTraffic}'],
])("the application's %s is %s", (name, expected) => {
  expect(application.getAttribute(`android:${name}`)).toBe(expected);
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', (tagName) => {
  const [rules] = listElements(readXml('res/xml/data_extraction_rules.xml'), tagName);

  const domains = listElements(rules, 'exclude').map((element) => element.getAttribute('domain'));

  expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test("a browser can open the navigator's link scheme", () => {
  const [data] = listElements(manifest, 'data');

  expect([`${data.getAttribute('android:scheme')}://`]).toEqual(linking.prefixes);
  expect(listElements(data.parentNode, 'category').map(getName)).toEqual(['DEFAULT', 'BROWSABLE']);
});

test('the version comes from package.json', () => {
  expect(buildScript).toContain('versionName = appVersion');
  expect(buildScript).not.toMatch(/version(Code|Name)[ ="]+\d/);
});

test('only the debug build uses the key in the repository', () => {
  expect(buildScript.match(/signingConfigs\.debug/g)).toHaveLength(1);
  expect(buildScript.match(/Password = ".*"/g)).toEqual(Array(2).fill('Password = "android"'));
});

test('the fonts are packaged as assets', () => {
  expect(buildScript).toContain('assets.srcDir("../../assets")');
});

test('the window is edge to edge, as Screen expects', () => {
  expect(readProjectFile('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('the fragment factory of react-native-screens is set before fragments are restored', () => {
  expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
});

test("the launch screen has SplashScreen's color", () => {
  expect(getResource('color', 'launch_background')).toBe(lightColors.bar);
});

test("the adaptive icon's background has the logo's color", () => {
  expect(LOGO_SVG).toContain(`fill="${getResource('color', 'icon_background')}"`);
});
