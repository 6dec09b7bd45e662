import assert from 'node:assert/strict';
import path from 'node:path';
import {describe, it} from 'node:test';
import {
  listNativeLibraries,
  listPaths,
  readJson,
  ROOT_DIRECTORY,
} from './support/projectFiles.mjs';
import {
  createTemporaryDirectory,
  runScript,
} from './support/temporaryDirectory.mjs';

const specificationNames = listNativeLibraries()
  .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
  .filter(config => config && !config.includesGeneratedCode)
  .map(config => config.name);

describe('codegen', () => {
  for (const platform of ['android', 'ios']) {
    it(`generates every library's native interface for ${platform}`, t => {
      const outputDirectory = createTemporaryDirectory(t);

      const {status, stdout} = runScript(
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        {
          args: [
            `--path=${ROOT_DIRECTORY}`,
            `--targetPlatform=${platform}`,
            `--outputPath=${outputDirectory}`,
            // Otherwise React Native's own interface is written into node_modules.
            '--forceOutputPath',
          ],
          // The generator does not remove its intermediate files.
          env: {TMPDIR: createTemporaryDirectory(t)},
        },
      );

      assert.equal(status, 0, stdout);
      const generatedNames = listPaths(outputDirectory, /./).map(
        entry => path.parse(entry).name,
      );
      assert.deepEqual(
        specificationNames.filter(name => !generatedNames.includes(name)),
        [],
      );
    });
  }
});
