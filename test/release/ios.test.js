import { parse as parsePlist } from 'plist';
import { lightColors } from '../../src/components/theme/colors.js';
import { fonts } from '../../src/components/theme/tokens.js';
import { linking } from '../../src/navigation/linking.js';
import { APP_MANIFEST, readDependencyFiles, readProjectFile } from '../support/projectFiles.js';

const readAppFile = (name) => readProjectFile(`ios/Dentwright/${name}`);

const infoPlist = parsePlist(readAppFile('Info.plist'));
const privacyManifest = parsePlist(readAppFile('PrivacyInfo.xcprivacy'));
const sceneDelegate = readAppFile('SceneDelegate.swift');
const project = readProjectFile('ios/Dentwright.xcodeproj/project.pbxproj');

function listApiReasons({ NSPrivacyAccessedAPITypes: apis }) {
  return apis.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

test('the names are those of app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(APP_MANIFEST.displayName);
  expect(sceneDelegate).toContain(`withModuleName: "${APP_MANIFEST.name}"`);
});

test("the bundle identifier is Android's application id", () => {
  const [, applicationId] = /applicationId = (".+")/.exec(
    readProjectFile('android/app/build.gradle'),
  );

  expect(project.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ).+(?=;)/g)).toEqual([
    applicationId,
    applicationId,
  ]);
});

test.each([
  'SceneDelegate.swift in Sources',
  'fonts in Resources',
  'PrivacyInfo.xcprivacy in Resources',
  'Configure Info.plist',
])('the target builds %s', (entryName) => {
  expect(project).toContain(`/* ${entryName} */,`);
});

test('the only permissions are the camera and the photo library', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('a release allows no cleartext', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('every font of the theme is registered', () => {
  expect(infoPlist.UIAppFonts).toEqual(
    Object.values(fonts)
      .map((name) => `fonts/${name}.ttf`)
      .sort(),
  );
});

test("the navigator's link scheme is registered", () => {
  const [{ CFBundleURLSchemes: schemes }] = infoPlist.CFBundleURLTypes;

  expect(schemes.map((scheme) => `${scheme}://`)).toEqual(linking.prefixes);
});

test('links are forwarded both at launch and while the app runs', () => {
  expect(sceneDelegate).toContain('launchOptions[.url] = url');
  expect(sceneDelegate).toContain('RCTLinkingManager.application(');
});

test.each(['applicationSupportDirectory', 'documentDirectory'])(
  '%s is excluded from backups',
  (name) => {
    expect(readAppFile('AppDelegate.swift')).toContain(`excludeFromBackup(.${name})`);
  },
);

test('the privacy manifest gives every API reason that a library declares', () => {
  const libraryReasons = readDependencyFiles(
    ['ios', 'apple', 'React/Resources'],
    /\.xcprivacy$/,
  ).flatMap((text) => listApiReasons(parsePlist(text)));

  expect(libraryReasons).not.toEqual([]);
  expect(listApiReasons(privacyManifest)).toEqual(expect.arrayContaining(libraryReasons));
});

test('the privacy manifest declares no tracking', () => {
  const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes;
  expect(privacyManifest.NSPrivacyTracking).toBe(false);
  expect(dataTypes.filter((type) => type.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
});

test('the privacy manifest declares no purpose but running the app', () => {
  const dataTypes = privacyManifest.NSPrivacyCollectedDataTypes;
  const purposes = dataTypes.flatMap((type) => type.NSPrivacyCollectedDataTypePurposes);
  expect([...new Set(purposes)]).toEqual(['NSPrivacyCollectedDataTypePurposeAppFunctionality']);
});

test("the launch screen has SplashScreen's color", () => {
  const { colors } = JSON.parse(
    readAppFile('Images.xcassets/LaunchBackground.colorset/Contents.json'),
  );
  const { red, green, blue } = colors[0].color.components;

  expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(lightColors.bar);
});
