import { existsSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { dependencies } from '../../package.json';
import { colors } from '../../src/theme';
import { findElements, readProjectFile, readXml, resolveProjectPath } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const mainManifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');
const libraryManifests = Object.keys(dependencies)
  .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
  .filter(manifestPath => existsSync(resolveProjectPath(manifestPath)))
  .map(readXml);

function listNames(elements) {
  return elements.map(element => element.attributes['android:name']);
}

function listPermissions(manifest) {
  return findElements(manifest, 'uses-permission');
}

/** Merges the app's and the npm libraries' permissions. Maven dependencies are not included. */
function listReleasePermissions() {
  const manifests = [releaseManifest, mainManifest, ...libraryManifests];
  const removedNames = listNames(
    listPermissions(releaseManifest).filter(
      ({ attributes }) => attributes['tools:node'] === 'remove',
    ),
  );
  const names = new Set(listNames(manifests.flatMap(listPermissions)));
  return [...names].filter(name => !removedNames.includes(name)).sort();
}

function findComponent(tag, action) {
  return findElements(mainManifest, tag).find(component =>
    listNames(findElements(component, 'action')).includes(action),
  );
}

test('a release may only vibrate and read two kinds of health data', () => {
  expect(listReleasePermissions()).toEqual([
    'android.permission.VIBRATE',
    'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HEALTH_DATA_HISTORY',
  ]);
});

test('a debug build can reach Metro', () => {
  expect(listNames(listPermissions(mainManifest))).toContain('android.permission.INTERNET');
});

test('the application opts out of backup', () => {
  expect(findElements(mainManifest, 'application')[0].attributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', tag => {
  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
  const [section] = findElements(rules, tag);

  expect(findElements(section, 'exclude').map(rule => rule.attributes)).toEqual(
    expect.arrayContaining(STORAGE_DOMAINS.map(domain => ({ domain, path: '.' }))),
  );
});

test('through Android 13, Health Connect links to the privacy policy', () => {
  const activity = findComponent('activity', 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');

  expect(activity.attributes).toMatchObject({
    'android:name': '.PrivacyPolicyActivity',
    'android:exported': 'true',
  });
});

test('from Android 14, Health Connect links to the privacy policy', () => {
  const alias = findComponent('activity-alias', 'android.intent.action.VIEW_PERMISSION_USAGE');

  expect(alias.attributes).toMatchObject({
    'android:targetActivity': '.PrivacyPolicyActivity',
    'android:exported': 'true',
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  });
});

test('a release is never signed with the debug key', () => {
  const signingConfigs = readProjectFile('android/app/build.gradle').match(/signingConfigs\.\w+/g);

  expect(signingConfigs).toEqual(['signingConfigs.release']);
});

test('the activity starts the component that index.js registers', () => {
  expect(readProjectFile(`${MAIN_DIRECTORY}/java/app/beltline/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('the colour resources equal the theme', () => {
  const resources = findElements(readXml(`${MAIN_DIRECTORY}/res/values/colors.xml`), 'color');
  const entries = resources.map(({ attributes, text }) => [
    attributes.name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
    text,
  ]);

  expect(colors).toMatchObject(Object.fromEntries(entries));
});
