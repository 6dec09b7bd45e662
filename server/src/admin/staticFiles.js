import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';

export const resolveAdminPath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

export const resolvePackageFile = createRequire(import.meta.url).resolve;

const OWN_DIRECTORY = resolveAdminPath('static');
const READER_DIRECTORY = resolveAdminPath('../resources/articlePages/static');
const FONT_DIRECTORY = path.dirname(
  resolvePackageFile('@fontsource-variable/inter'),
);

const hashDirectories = directories => {
  const hash = createHash('sha256');
  const entries = directories.flatMap(directory =>
    readdirSync(directory, {recursive: true, withFileTypes: true}),
  );
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex').slice(0, 12);
};

// The URL changes with the files, so browsers cache them without revalidation.
// That also keeps the page styled while the rate limit refuses every request.
export const STATIC_URL = `/admin/static/${hashDirectories([OWN_DIRECTORY, READER_DIRECTORY])}`;

const serveDirectory = directory =>
  express.static(directory, {immutable: true, maxAge: '1y', redirect: false});

export const createStaticRouter = () =>
  express
    .Router()
    .use('/reader', serveDirectory(READER_DIRECTORY))
    .use('/inter', serveDirectory(FONT_DIRECTORY))
    .use(serveDirectory(OWN_DIRECTORY));
