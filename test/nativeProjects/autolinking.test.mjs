import assert from 'node:assert/strict';
import {symlinkSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';
import {
  listNativeLibraries,
  readText,
  resolvePath,
} from './support/projectFiles.mjs';
import {
  createTemporaryDirectory,
  runScript,
} from './support/temporaryDirectory.mjs';

const ANDROID_FIREBASE_FILE = 'android/app/google-services.json';
const IOS_FIREBASE_FILE = 'ios/Tilia/GoogleService-Info.plist';

const allLibraries = listNativeLibraries();
const librariesWithoutFirebase = allLibraries.filter(
  name => !name.startsWith('@react-native-firebase/'),
);

/** Runs `react-native config` in a copy of the project that holds `firebaseFiles`. */
const readDependencies = (t, firebaseFiles) => {
  const cwd = createTemporaryDirectory(t, {
    'package.json': readText('package.json'),
    'react-native.config.js': readText('react-native.config.js'),
    ...Object.fromEntries(firebaseFiles.map(filePath => [filePath, ''])),
  });
  symlinkSync(resolvePath('node_modules'), path.join(cwd, 'node_modules'));
  const {status, stdout, stderr} = runScript(
    'node_modules/react-native/cli.js',
    {args: ['config'], cwd},
  );
  assert.equal(status, 0, stderr);
  return JSON.parse(stdout).dependencies;
};

const listLinkedLibraries = dependencies => {
  const names = Object.keys(dependencies).toSorted();
  return {
    android: names.filter(
      name => dependencies[name].platforms.android?.packageInstance,
    ),
    ios: names.filter(name => dependencies[name].platforms.ios?.podspecPath),
  };
};

describe('autolinking', () => {
  it('links every native library except Firebase without the Firebase files', t => {
    const {android, ios} = listLinkedLibraries(readDependencies(t, []));

    assert.deepEqual(android, librariesWithoutFirebase);
    assert.deepEqual(ios, librariesWithoutFirebase);
  });

  it('links every native library with both Firebase files', t => {
    const {android, ios} = listLinkedLibraries(
      readDependencies(t, [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE]),
    );

    assert.deepEqual(android, allLibraries);
    assert.deepEqual(ios, allLibraries);
  });

  it('links Firebase only on the platform that has its file', t => {
    const {android, ios} = listLinkedLibraries(
      readDependencies(t, [ANDROID_FIREBASE_FILE]),
    );

    assert.deepEqual(android, allLibraries);
    assert.deepEqual(ios, librariesWithoutFirebase);
  });

  it('keeps the build phase that uploads symbols to Crashlytics', t => {
    const dependencies = readDependencies(t, [IOS_FIREBASE_FILE]);

    const {ios} = dependencies['@react-native-firebase/crashlytics'].platforms;
    assert.deepEqual(
      ios.scriptPhases.map(phase => phase.name),
      ['[RNFB] Crashlytics Configuration'],
    );
  });
});
