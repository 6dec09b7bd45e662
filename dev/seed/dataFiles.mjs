import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import YAML from 'yaml';

const FRONT_MATTER_PATTERN = /^---$(?<frontMatter>.+?)^---$(?<body>.+)/ms;

const readTextFile = relativePath =>
  readFile(new URL(relativePath, import.meta.url), 'utf8');

/** Excludes hidden files such as .DS_Store. */
export const listFileNames = async relativePath => {
  const fileNames = await readdir(new URL(relativePath, import.meta.url));
  return fileNames.filter(fileName => !fileName.startsWith('.'));
};

export const readYamlFile = async relativePath =>
  YAML.parse(await readTextFile(relativePath));

const readNewsletterVersion = async relativePath => {
  const match = FRONT_MATTER_PATTERN.exec(await readTextFile(relativePath));
  if (match?.index !== 0) {
    throw new Error(
      `dev/seed/${relativePath} must start with YAML front matter.`,
    );
  }
  return {
    ...YAML.parse(match.groups.frontMatter),
    lang: path.basename(relativePath, '.md'),
    bodyMarkdown: match.groups.body.trim(),
  };
};

export const readNewsletterVersions = async slug => {
  const directory = `newsletters/${slug}`;
  const fileNames = await listFileNames(directory);
  return Promise.all(
    fileNames.map(fileName =>
      readNewsletterVersion(`${directory}/${fileName}`),
    ),
  );
};
