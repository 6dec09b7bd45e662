import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {describe, it} from 'node:test';
import {readText} from './support/projectFiles.mjs';
import {createTemporaryDirectory} from './support/temporaryDirectory.mjs';
import {runBuildPhase} from './support/xcodeProject.mjs';

describe('the Complete Info.plist phase', () => {
  const completeInfoPlist = (
    t,
    {version = '1.0.0', configuration = 'Release'},
  ) => {
    const directory = createTemporaryDirectory(t, {
      'bin/plutil': '#!/bin/sh\necho "plutil $*"',
      'ios/.xcode.env': readText('ios/.xcode.env'),
      'package.json': JSON.stringify({version}),
      'scripts/printAppVersion.mjs': readText('scripts/printAppVersion.mjs'),
    });
    return runBuildPhase('complete-info-plist.sh', directory, {
      CONFIGURATION: configuration,
    });
  };

  it('writes the version of package.json', t => {
    const {stdout} = completeInfoPlist(t, {version: '2.3.4'});

    assert.match(
      stdout,
      /-replace CFBundleShortVersionString -string 2\.3\.4 /,
    );
  });

  it('writes the build number of that version', t => {
    const {stdout} = completeInfoPlist(t, {version: '2.3.4'});

    assert.match(stdout, /-replace CFBundleVersion -string 2003004 /);
  });

  it('fails the build on an invalid version', t => {
    assert.equal(completeInfoPlist(t, {version: '2.3.4-rc.1'}).status, 1);
  });

  it('allows local cleartext traffic in a debug build', t => {
    const {stdout} = completeInfoPlist(t, {configuration: 'Debug'});

    assert.match(
      stdout,
      /NSAppTransportSecurity .*"NSAllowsLocalNetworking":true/,
    );
  });

  it('allows no cleartext traffic in a release build', t => {
    const {status, stdout} = completeInfoPlist(t, {configuration: 'Release'});

    assert.equal(status, 0);
    assert.doesNotMatch(stdout, /NSAppTransportSecurity/);
  });
});

describe('the Copy Firebase configuration phase', () => {
  const BUNDLED_FILE = 'build products/Tilia.app/GoogleService-Info.plist';

  it('bundles the file when it exists', t => {
    const directory = createTemporaryDirectory(t, {
      'build products/Tilia.app/Info.plist': '',
      'ios/Tilia/GoogleService-Info.plist': 'current',
    });

    runBuildPhase('copy-firebase-config.sh', directory);

    assert.equal(readText(`${directory}/${BUNDLED_FILE}`), 'current');
  });

  it("removes an earlier build's copy when the file is absent", t => {
    const directory = createTemporaryDirectory(t, {[BUNDLED_FILE]: 'stale'});

    const {status} = runBuildPhase('copy-firebase-config.sh', directory);

    assert.equal(status, 0);
    assert.ok(!existsSync(`${directory}/${BUNDLED_FILE}`));
  });
});
