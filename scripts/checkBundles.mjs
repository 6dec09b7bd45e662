// Checks the output of `npm run bundle:android` and `npm run bundle:ios`.
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const MAX_BUNDLE_BYTES = 4_400_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'server', 'test'];
// The index of Paper adds 264 KB. Its icons add a second copy of the icon font,
// which the native projects already contain.
const OVERWEIGHT_SOURCE_PATTERN =
  /react-native-paper\/(src|lib\/\w+)\/index\.|MaterialDesignIcons\.ttf$/;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// react-native depends on the hermes-compiler version that matches its engine.
const hermescPath = fileURLToPath(
  import.meta.resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  ),
);

const findSizeErrors = bundlePath => {
  const {size} = statSync(bundlePath);
  return size > MAX_BUNDLE_BYTES
    ? [`has ${size} bytes, over the limit of ${MAX_BUNDLE_BYTES}.`]
    : [];
};

const findSourceErrors = bundlePath => {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(
      source =>
        FORBIDDEN_DIRECTORIES.includes(source.split('/')[0]) ||
        OVERWEIGHT_SOURCE_PATTERN.test(source),
    )
    .map(source => `contains ${source}, which a release must not include.`);
};

const findCompilerErrors = bundlePath => {
  const {status, error, stderr} = spawnSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {encoding: 'utf8'},
  );
  return status === 0
    ? []
    : [`does not compile with hermesc:\n${error?.message ?? stderr}`];
};

const findErrors = (bundlePath, platform) =>
  existsSync(bundlePath)
    ? [
        ...findSizeErrors(bundlePath),
        ...findSourceErrors(bundlePath),
        ...findCompilerErrors(bundlePath),
      ]
    : [`is missing. Run: npm run bundle:${platform}`];

for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}/index.bundle`;
  const errors = findErrors(bundlePath, platform);
  if (errors.length === 0) {
    console.log(`${bundlePath} passes (${statSync(bundlePath).size} bytes).`);
  } else {
    errors.forEach(error => console.error(`${bundlePath} ${error}`));
    process.exitCode = 1;
  }
}
