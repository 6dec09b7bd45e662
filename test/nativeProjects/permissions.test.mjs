import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  ANDROID_MANIFEST,
  findElements,
  INFO_PLIST,
  listNativeLibraries,
  listPaths,
  readPlist,
  readText,
  readXml,
} from './support/projectFiles.mjs';

const readPermissions = manifestPath =>
  findElements(readXml(manifestPath), 'uses-permission').map(element => ({
    name: element
      .getAttribute('android:name')
      .replace('android.permission.', ''),
    maxSdkVersion: element.getAttribute('android:maxSdkVersion'),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));

/**
 * Merges the app's manifest over those in node_modules. The manifests of Maven
 * artifacts are available only in a Gradle build.
 */
const readMergedPermissions = () => {
  const libraryManifests = listNativeLibraries().flatMap(name =>
    listPaths(
      `node_modules/${name}/android/src/main`,
      /AndroidManifest\w*\.xml$/,
    ),
  );
  const permissionsByName = new Map(
    [...libraryManifests, ANDROID_MANIFEST]
      .flatMap(readPermissions)
      .map(permission => [permission.name, permission]),
  );
  return [...permissionsByName.values()].filter(({isRemoved}) => !isRemoved);
};

const listNames = permissions => permissions.map(({name}) => name).toSorted();

describe('Android permissions', () => {
  it('are exactly those that the app uses', () => {
    assert.deepEqual(listNames(readMergedPermissions()), [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limit storage access to API level 28 and below', () => {
    const limitedPermissions = readMergedPermissions().filter(
      ({maxSdkVersion}) => maxSdkVersion === '28',
    );

    assert.deepEqual(listNames(limitedPermissions), [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('iOS permissions', () => {
  const info = readPlist(INFO_PLIST);

  it('are exactly those that the app uses', () => {
    assert.deepEqual(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      [
        'NSCameraUsageDescription',
        'NSMicrophoneUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    );
  });

  it('need no location description, since no library references Core Location', () => {
    const sourcePaths = listNativeLibraries().flatMap(name =>
      listPaths(`node_modules/${name}`, /\.(m|mm|swift)$/),
    );

    assert.deepEqual(
      sourcePaths.filter(sourcePath =>
        readText(sourcePath).includes('CLLocationManager'),
      ),
      [],
    );
  });

  it('allow the fetch task and no other background work', () => {
    assert.deepEqual(info.UIBackgroundModes, ['fetch']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.transistorsoft.fetch',
    ]);
  });

  it('declare no tracking', () => {
    assert.equal(
      readPlist('ios/Tilia/PrivacyInfo.xcprivacy').NSPrivacyTracking,
      false,
    );
  });
});
