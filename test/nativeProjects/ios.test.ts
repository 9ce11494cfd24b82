import { readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { colors } from '../../src/theme';
import {
  findElements,
  readPlist,
  readProjectFile,
  readXml,
  resolveProjectPath,
} from './projectFiles';

const ICON_DIRECTORY = 'ios/Beltline/Images.xcassets/AppIcon.appiconset';
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Beltline/Info.plist');

/** Returns the value of `name` in the Debug and Release configurations. */
function listBuildSettings(name) {
  const project = readProjectFile('ios/Beltline.xcodeproj/project.pbxproj');
  return [...project.matchAll(new RegExp(`\\b${name} = (.+);`, 'g'))].map(match => match[1]);
}

function readPngHeader(relativePath) {
  const bytes = readFileSync(resolveProjectPath(relativePath));
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

test('HealthKit is the only entitlement, so the app has no iCloud container', () => {
  expect(readPlist('ios/Beltline/Beltline.entitlements')).toEqual({
    'com.apple.developer.healthkit': true,
  });
});

test('both configurations are signed with the entitlements', () => {
  expect(listBuildSettings('CODE_SIGN_ENTITLEMENTS')).toEqual(
    Array(2).fill('Beltline/Beltline.entitlements'),
  );
});

test('the only usage descriptions are the ones that the libraries require', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(entries)).toEqual({
    NSHealthShareUsageDescription: expect.stringContaining('Beltline'),
    NSHealthUpdateUsageDescription: expect.stringContaining('Beltline'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Beltline'),
  });
});

test('preferences are excluded from iCloud', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

// These keys would expose the database, or move it out of the directory that iCloud skips.
test.each([
  'UIFileSharingEnabled',
  'LSSupportsOpeningDocumentsInPlace',
  'RNNitroSQLite_AppGroup',
  'RNNitroSQLite_DatabaseLocation',
])('Info.plist does not set %s', key => {
  expect(infoPlist).not.toHaveProperty(key);
});

test('the privacy manifest declares no collection and no tracking', () => {
  expect(readPlist('ios/Beltline/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the app uses the scene life cycle', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('the scene starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Beltline/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the marketing version equals the version in package.json', () => {
  expect(listBuildSettings('MARKETING_VERSION')).toEqual([version, version]);
});

test('the launch screen has the background of the app', () => {
  const [color] = findElements(readXml('ios/Beltline/LaunchScreen.storyboard'), 'color');
  const channels = ['red', 'green', 'blue'].map(name => Math.round(color.attributes[name] * 255));

  expect(`#${Buffer.from(channels).toString('hex').toUpperCase()}`).toBe(colors.screenBackground);
});

test.each(JSON.parse(readProjectFile(`${ICON_DIRECTORY}/Contents.json`)).images)(
  'the $size icon at $scale has that size and no alpha channel',
  ({ filename, size, scale }) => {
    const sizePx = parseFloat(size) * parseFloat(scale);

    expect(readPngHeader(`${ICON_DIRECTORY}/${filename}`)).toEqual({
      width: sizePx,
      height: sizePx,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  },
);
