import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {readJson} from './support/projectFiles.mjs';
import {
  createTemporaryDirectory,
  runScript,
} from './support/temporaryDirectory.mjs';

const printVersion = (t, version) =>
  runScript('scripts/printAppVersion.mjs', {
    cwd: createTemporaryDirectory(t, {
      'package.json': JSON.stringify({version}),
    }),
  });

describe('printAppVersion', () => {
  for (const [version, buildNumber] of [
    ['1.2.3', 1002003],
    ['1.999.999', 1999999],
    ['2.0.0', 2000000],
  ]) {
    it(`derives build number ${buildNumber} from ${version}`, t => {
      assert.equal(
        printVersion(t, version).stdout,
        `${version} ${buildNumber}\n`,
      );
    });
  }

  for (const version of ['1.2.0-beta.1', '1.0.1000', '1.2']) {
    it(`rejects ${version}`, t => {
      const {status, stderr} = printVersion(t, version);

      assert.equal(status, 1);
      assert.match(stderr, /must be three numbers below 1000/);
    });
  }

  it('accepts the current version', t => {
    const {status, stderr} = printVersion(t, readJson('package.json').version);

    assert.equal(status, 0, stderr);
  });
});
