import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from './package.json';

let config;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  config = JSON.parse(output.toString());
});

/** Returns the matches of `pattern` in the file at `relativePath` of each dependency that has one. */
function searchDependencies(relativePath, pattern) {
  return Object.keys(dependencies)
    .map((name) => join(__dirname, '../node_modules', name, relativePath))
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(pattern) ?? []);
}

describe('Android', () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;

  test('has no permission to read media, camera, microphone or location after merging the library manifests', () => {
    const declarations = getManifest()['uses-permission'].map((element) => element.$);
    const permissions = new Set(
      searchDependencies('android/src/main/AndroidManifest.xml', /android\.permission\.\w+/g),
    );
    for (const declaration of declarations) {
      if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
      else permissions.add(declaration['android:name']);
    }

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('disables the cloud backup of app data', () => {
    expect(getManifest().application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  test('explains add-only photo access', () => {
    expect(config.ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/^Rankshape adds the cards/);
  });

  test('has no usage string for the camera, microphone or location', () => {
    expect(Object.keys(config.ios.infoPlist).filter((key) => /Camera|Microphone|Location/.test(key))).toEqual(
      [],
    );
  });

  test('declares exactly the API usage reasons of its libraries', () => {
    const libraryReasons = ['ios', 'React/Resources', 'ReactCommon/react/timing'].flatMap((directory) =>
      searchDependencies(`${directory}/PrivacyInfo.xcprivacy`, /\b[0-9A-F]{4}\.\d\b/g),
    );

    const declaredReasons = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
      (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
    );

    expect(new Set(declaredReasons)).toEqual(new Set(libraryReasons));
  });

  test('declares shared evaluations as user content that is neither linked to the user nor tracked', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeOtherUserContent',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
        },
      ],
    });
  });
});
