import {readFileSync} from 'node:fs';

/** Reads a JSON file of this directory. The app is tested against the same cases. */
export const readCases = fileName =>
  JSON.parse(readFileSync(new URL(fileName, import.meta.url)));
