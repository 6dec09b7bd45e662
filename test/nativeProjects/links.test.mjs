import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  ANDROID_MANIFEST,
  findCaptures,
  findElements,
  readPlist,
  readText,
  readXml,
} from './support/projectFiles.mjs';
import {
  createTemporaryDirectory,
  runScript,
} from './support/temporaryDirectory.mjs';
import {findObjects, runBuildPhase, SCHEME} from './support/xcodeProject.mjs';

describe('printLinkHost', () => {
  for (const [apiUrl, host] of [
    ['https://api.tilia.test/', 'api.tilia.test'],
    ['https://API.tilia.test:8443', 'api.tilia.test'],
    ['http://localhost:4000', 'links.invalid'],
  ]) {
    it(`prints ${host} for ${apiUrl}`, () => {
      const {stdout} = runScript('scripts/printLinkHost.mjs', {
        env: {TILIA_API_URL: apiUrl},
      });

      assert.equal(stdout, `${host}\n`);
    });
  }
});

describe('Android App Links', () => {
  const activityText = readText(
    'android/app/src/main/java/app/tilia/members/MainActivity.kt',
  );
  const verifiedFilter = findElements(
    readXml(ANDROID_MANIFEST),
    'intent-filter',
  ).find(filter => filter.getAttribute('android:autoVerify') === 'true');
  const listDataValues = name =>
    findElements(verifiedFilter, 'data')
      .map(element => element.getAttribute(`android:${name}`))
      .filter(Boolean);

  it('cover the public pages, and not the calendar file', () => {
    assert.deepEqual(listDataValues('pathPrefix'), [
      '/articles/',
      '/invitations/',
    ]);
  });

  it('take their host from the placeholder that Gradle sets', () => {
    const [placeholder] = findCaptures(
      readText('android/app/build.gradle'),
      /manifestPlaceholders\["(\w+)"\]/g,
    );

    assert.deepEqual(listDataValues('host'), [`\${${placeholder}}`]);
  });

  it('are cleared from a restored intent before React Native starts', () => {
    assert.match(activityText, /intent\.data = null\s+}\s+super\.onCreate/);
  });

  it('replace the intent of a running activity', () => {
    assert.match(activityText, /fun onNewIntent[^}]+setIntent\(intent\)/);
  });
});

describe('Universal Links', () => {
  const createProject = t =>
    createTemporaryDirectory(t, {
      'ios/Tilia/Release.xcconfig': '',
      'scripts/printLinkHost.mjs': 'console.log("api.tilia.test")',
    });

  it('reach JavaScript under the key that the scene delegate writes', () => {
    const [key] = findCaptures(
      readText('ios/Tilia/SceneDelegate.swift'),
      /forKey: "(\w+)"/g,
    );

    assert.match(
      readText('src/services/native/incomingLinks.js'),
      new RegExp(`'${key}'`),
    );
  });

  it('are entitled for TILIA_LINK_HOST', () => {
    const [entitlementsPath] = findCaptures(
      readText('ios/Tilia/Release.xcconfig'),
      /CODE_SIGN_ENTITLEMENTS = (.+)/g,
    );

    assert.deepEqual(readPlist(`ios/${entitlementsPath}`), {
      'com.apple.developer.associated-domains': ['applinks:$(TILIA_LINK_HOST)'],
    });
  });

  it('are entitled in release builds only', () => {
    const names = findObjects('XCBuildConfiguration')
      .filter(
        configuration =>
          configuration.baseConfigurationReference_comment ===
          'Release.xcconfig',
      )
      .map(({name}) => name);

    assert.deepEqual(names, ['Release']);
  });

  it("get their host from the scheme's pre-action", t => {
    const directory = createProject(t);
    const [scriptName] = findCaptures(readText(SCHEME), /scripts\/(\S+\.sh)/g);
    const [fileName] = findCaptures(
      readText('ios/Tilia/Release.xcconfig'),
      /#include\? "(.+)"/g,
    );

    runBuildPhase(scriptName, directory);

    assert.equal(
      readText(`${directory}/ios/Tilia/${fileName}`),
      'TILIA_LINK_HOST = api.tilia.test\n',
    );
  });

  for (const [configuration, host, expectedStatus] of [
    ['Release', 'api.tilia.test', 0],
    ['Release', 'old.tilia.test', 1],
    ['Debug', '', 0],
  ]) {
    it(`end the check of a ${configuration} build for "${host}" with status ${expectedStatus}`, t => {
      const {status} = runBuildPhase('check-link-host.sh', createProject(t), {
        CONFIGURATION: configuration,
        TILIA_LINK_HOST: host,
      });

      assert.equal(status, expectedStatus);
    });
  }
});
