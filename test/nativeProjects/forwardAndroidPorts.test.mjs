import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {readText} from './support/projectFiles.mjs';
import {
  createTemporaryDirectory,
  runScript,
} from './support/temporaryDirectory.mjs';

const FAKE_ADB = `#!/bin/sh
echo "$*" >> calls.txt
if [ "$1" = devices ]; then cat devices.txt; fi`;

/** Returns the adb calls of a run in which `adb devices` lists `deviceLines`. */
const recordAdbCalls = (t, deviceLines) => {
  const cwd = createTemporaryDirectory(t, {
    'devices.txt': ['List of devices attached', ...deviceLines, ''].join('\n'),
    'platform-tools/adb': FAKE_ADB,
  });
  runScript('scripts/forwardAndroidPorts.mjs', {
    cwd,
    env: {
      ANDROID_HOME: cwd,
      TILIA_API_URL: 'http://localhost:4000',
      TILIA_SHOP_URL: 'http://localhost:4100',
    },
  });
  return readText(`${cwd}/calls.txt`).trim().split('\n');
};

describe('forwardAndroidPorts', () => {
  it('forwards the API and company site ports on every device', t => {
    assert.deepEqual(
      recordAdbCalls(t, ['emulator-5554\tdevice', 'R58M\tdevice']),
      [
        'devices',
        '-s emulator-5554 reverse tcp:4000 tcp:4000',
        '-s emulator-5554 reverse tcp:4100 tcp:4100',
        '-s R58M reverse tcp:4000 tcp:4000',
        '-s R58M reverse tcp:4100 tcp:4100',
      ],
    );
  });

  it('skips a device that has not authorized debugging', t => {
    assert.deepEqual(recordAdbCalls(t, ['R58M\tunauthorized']), ['devices']);
  });
});
