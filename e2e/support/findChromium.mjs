import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell has no browser interface to start, and takes 40% less CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const findChromium = () => {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
    directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
};
