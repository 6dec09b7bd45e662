import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';

/** Writes `source` as Prettier formats it, below a comment that names `origin`. */
export const writeGeneratedFile = async (filepath, origin, source) => {
  const options = {...(await resolveConfig(filepath)), filepath};
  const header = `// Generated from ${origin}. Do not edit.`;
  await writeFile(filepath, await format(`${header}\n\n${source}`, options));
};
