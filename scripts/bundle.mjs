import {spawnSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';

const platform = process.argv[2];
const outputDirectory = `build/${platform}`;

mkdirSync(outputDirectory, {recursive: true});
const {status} = spawnSync(
  process.execPath,
  [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${outputDirectory}/index.bundle`,
    `--sourcemap-output=${outputDirectory}/index.bundle.map`,
    `--assets-dest=${outputDirectory}`,
  ],
  {stdio: 'inherit'},
);
process.exitCode = status ?? 1;
