import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';

export const resolveAdminPath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const resolvePackageFile = specifier =>
  fileURLToPath(import.meta.resolve(specifier));

const OWN_DIRECTORY = resolveAdminPath('static');
const READER_DIRECTORY = resolveAdminPath('../resources/publicPages/static');
const RICH_TEXT_DIRECTORY = resolveAdminPath('../text/richText');
const FONT_DIRECTORY = path.dirname(
  resolvePackageFile('@fontsource-variable/inter'),
);

// The editor's packages with their dependencies. Each is a single ES module,
// which browsers load as npm installed it, so there is no build step.
const BROWSER_PACKAGES = [
  'orderedmap',
  'prosemirror-commands',
  'prosemirror-dropcursor',
  'prosemirror-gapcursor',
  'prosemirror-history',
  'prosemirror-keymap',
  'prosemirror-markdown',
  'prosemirror-model',
  'prosemirror-schema-list',
  'prosemirror-state',
  'prosemirror-tables',
  'prosemirror-transform',
  'prosemirror-view',
  'rope-sequence',
  'w3c-keyname',
];
const PACKAGE_FILES = [
  ...BROWSER_PACKAGES,
  'markdown-it/browser',
  'prosemirror-gapcursor/style/gapcursor.css',
  'prosemirror-view/style/prosemirror.css',
];

const listFiles = directory =>
  readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

const hashFiles = filePaths => {
  const hash = createHash('sha256');
  for (const filePath of filePaths) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest('hex').slice(0, 12);
};

// The URL changes with the files, so browsers cache them without revalidation.
// That also keeps the page styled while the rate limit rejects every request.
export const STATIC_URL = `/admin/static/${hashFiles([
  ...[OWN_DIRECTORY, READER_DIRECTORY, RICH_TEXT_DIRECTORY].flatMap(listFiles),
  ...PACKAGE_FILES.map(resolvePackageFile),
])}`;

export const IMPORT_MAP = JSON.stringify({
  imports: {
    ...Object.fromEntries(
      BROWSER_PACKAGES.map(name => [name, `${STATIC_URL}/packages/${name}`]),
    ),
    'markdown-it': `${STATIC_URL}/packages/markdown-it/browser`,
    'richText/': `${STATIC_URL}/richText/`,
  },
});

/** An import map must be inline. This lets the Content-Security-Policy allow it alone. */
export const IMPORT_MAP_HASH = `'sha256-${createHash('sha256').update(IMPORT_MAP).digest('base64')}'`;

const CACHE_OPTIONS = {immutable: true, maxAge: '1y'};

const serveDirectory = directory =>
  express.static(directory, {...CACHE_OPTIONS, redirect: false});

const servePackageFile = (request, response, next) => {
  const specifier = request.path.slice(1);
  if (!PACKAGE_FILES.includes(specifier)) {
    next();
    return;
  }
  const {dir, base} = path.parse(resolvePackageFile(specifier));
  response.sendFile(base, {...CACHE_OPTIONS, root: dir});
};

export const createStaticRouter = () =>
  express
    .Router()
    .use('/reader', serveDirectory(READER_DIRECTORY))
    .use('/richText', serveDirectory(RICH_TEXT_DIRECTORY))
    .use('/inter', serveDirectory(FONT_DIRECTORY))
    .use('/packages', servePackageFile)
    .use(serveDirectory(OWN_DIRECTORY));
