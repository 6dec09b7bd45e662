import {spawnSync} from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {resolvePath} from './projectFiles.mjs';

/** Writes `files`, a map of relative path to text. They are executable, to serve as fake commands. */
export const writeFiles = (directory, files) => {
  for (const [relativePath, text] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, text, {mode: 0o755});
  }
};

/** Creates a directory that holds `files` and is removed after the test `t`. */
export const createTemporaryDirectory = (t, files = {}) => {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'tilia-')));
  t.after(() => rmSync(directory, {recursive: true}));
  writeFiles(directory, files);
  return directory;
};

/** Runs the Node script at `scriptPath`, which is relative to the repository. */
export const runScript = (scriptPath, {args = [], cwd, env}) =>
  spawnSync(process.execPath, [resolvePath(scriptPath), ...args], {
    cwd,
    env: {...process.env, ...env},
    encoding: 'utf8',
  });
