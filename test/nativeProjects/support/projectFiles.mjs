import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import plist from 'plist';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCES = 'android/app/src/main/res';
export const INFO_PLIST = 'ios/Tilia/Info.plist';

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

/** Throws unless the file is well-formed. */
export const readXml = filePath =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readText(filePath),
    'text/xml',
  );

export const readPlist = filePath => plist.parse(readText(filePath));

/** Lists the paths under `directory`, at any depth, that match `pattern`. */
export const listPaths = (directory, pattern) =>
  readdirSync(resolvePath(directory), {recursive: true})
    .map(entry => path.join(directory, entry))
    .filter(entry => pattern.test(entry));

export const findElements = (parent, tagName) => [
  ...parent.getElementsByTagName(tagName),
];

export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Lists the dependencies of package.json that contain native code. */
export const listNativeLibraries = () =>
  Object.keys(readJson('package.json').dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(resolvePath('node_modules', name)).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
  );
