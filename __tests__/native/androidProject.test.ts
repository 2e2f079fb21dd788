import {XMLParser} from 'fast-xml-parser';
import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readManifest(path) {
  return parser.parse(readFileSync(path, 'utf8')).manifest;
}

const appManifest = readManifest('android/app/src/main/AndroidManifest.xml');

test('has only the network and vibration permissions after library manifests are merged', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readManifest);
  const entries = [appManifest, ...libraryManifests].flatMap(
    manifest => manifest['uses-permission'] ?? [],
  );
  const removedNames = entries
    .filter(entry => entry.node === 'remove')
    .map(entry => entry.name);

  const mergedNames = entries
    .map(entry => entry.name)
    .filter(name => !removedNames.includes(name));

  expect(new Set(mergedNames)).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]),
  );
});

test('keeps app data out of cloud backup', () => {
  expect(appManifest.application.allowBackup).toBe('false');
});

test('runs in portrait only', () => {
  expect(appManifest.application.activity.screenOrientation).toBe('portrait');
});
