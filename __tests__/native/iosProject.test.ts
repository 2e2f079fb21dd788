import {readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';

function readPlist(fileName) {
  return plist.parse(readFileSync(`ios/StockAdvisor/${fileName}`, 'utf8'));
}

const info = readPlist('Info.plist');
const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.otf'),
);

test('asks for no permission but adding a photo', () => {
  const permissionKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  expect(permissionKeys).toEqual(['NSPhotoLibraryAddUsageDescription']);
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('allows plain HTTP on the local network only', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('runs in portrait only', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
});

test('registers the text fonts and the icon font', () => {
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...fontFileNames, 'Ionicons.ttf']),
  );
});

test.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  fileName => {
    const project = readFileSync(
      'ios/StockAdvisor.xcodeproj/project.pbxproj',
      'utf8',
    );

    expect(project).toContain(`/* ${fileName} in Resources */,`);
  },
);
