// Makes the localhost URLs of a debug build reach this computer from every
// connected Android device. `react-native run-android` forwards only Metro's port.
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {readBuildVariables} from './buildVariables.cjs';

const adbPath = process.env.ANDROID_HOME
  ? path.join(process.env.ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

const runAdb = (...args) => execFileSync(adbPath, args, {encoding: 'utf8'});

const ports = new Set(
  Object.values(readBuildVariables('development')).flatMap(
    value => value.match(/^http:\/\/localhost:(\d+)/)?.[1] ?? [],
  ),
);

for (const [, serial] of runAdb('devices').matchAll(/^(.+)\tdevice$/gm)) {
  for (const port of ports) {
    runAdb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
    console.log(`Forwarded localhost:${port} on ${serial} to this computer.`);
  }
}
