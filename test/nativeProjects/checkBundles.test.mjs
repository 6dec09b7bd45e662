import assert from 'node:assert/strict';
import path from 'node:path';
import {describe, it} from 'node:test';
import {
  createTemporaryDirectory,
  runScript,
  writeFiles,
} from './support/temporaryDirectory.mjs';

const SCRIPT = 'scripts/checkBundles.mjs';

const checkBundles = (t, {code = 'var total = 1;', source = 'index.js'}) => {
  const cwd = createTemporaryDirectory(t);
  const sourceMap = JSON.stringify({sources: [path.join(cwd, source)]});
  for (const platform of ['android', 'ios']) {
    writeFiles(path.join(cwd, 'build', platform), {
      'index.bundle': code,
      'index.bundle.map': sourceMap,
    });
  }
  return runScript(SCRIPT, {cwd});
};

const assertFailure = ({status, stderr}, expectedMessage) => {
  assert.equal(status, 1);
  assert.ok(stderr.includes(expectedMessage), stderr);
};

describe('checkBundles', () => {
  it('accepts a bundle of exactly 4,400,000 bytes', t => {
    const {status, stderr} = checkBundles(t, {code: ' '.repeat(4_400_000)});

    assert.equal(status, 0, stderr);
  });

  it('rejects a larger bundle', t => {
    assertFailure(
      checkBundles(t, {code: ' '.repeat(4_400_001)}),
      'has 4400001 bytes',
    );
  });

  for (const source of [
    'dev/fakes/fakeStorage.js',
    'server/src/server.js',
    'test/support/builders.js',
    'node_modules/react-native-paper/lib/module/index.js',
    'node_modules/icons/fonts/MaterialDesignIcons.ttf',
  ]) {
    it(`rejects a bundle that contains ${source}`, t => {
      assertFailure(checkBundles(t, {source}), `contains ${source}`);
    });
  }

  it("accepts a library's own dev directory", t => {
    const {status, stderr} = checkBundles(t, {
      source: 'node_modules/library/dev/index.js',
    });

    assert.equal(status, 0, stderr);
  });

  it('rejects a bundle that Hermes cannot compile', t => {
    assertFailure(
      checkBundles(t, {code: 'var = ;'}),
      'does not compile with hermesc',
    );
  });

  it('names the command that builds a missing bundle', t => {
    assertFailure(
      runScript(SCRIPT, {cwd: createTemporaryDirectory(t)}),
      'npm run bundle:android',
    );
  });
});
