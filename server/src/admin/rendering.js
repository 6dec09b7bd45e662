import {promisify} from 'node:util';
import nunjucks from 'nunjucks';
import {LANGUAGE_CODES, SEARCH_MAX_LENGTH} from '../apiSpec.js';
import {renderIcon} from '../renderIcon.js';
import {EXTENSIONS_BY_KIND} from '../resources/media/formats.js';
import {MAX_MEGABYTES_BY_KIND} from '../resources/media/limits.js';
import {hasRole, ROLES} from './access/roles.js';
import * as formatters from './formatters.js';
import {LANGUAGE_OPTIONS, LANGUAGES} from './languages.js';
import {groupSidebarSections, SECTIONS} from './sections.js';
import {IMPORT_MAP, resolveAdminPath, STATIC_URL} from './staticFiles.js';

const templates = new nunjucks.Environment(
  new nunjucks.FileSystemLoader([
    resolveAdminPath('views'),
    resolveAdminPath('../resources/publicPages/views'),
  ]),
  {autoescape: true, trimBlocks: true, lstripBlocks: true},
);

const globals = {
  groupSidebarSections,
  hasRole,
  icon: renderIcon,
  IMPORT_MAP,
  EXTENSIONS_BY_KIND,
  LANGUAGE_CODES,
  LANGUAGE_OPTIONS,
  LANGUAGES,
  MAX_MEGABYTES_BY_KIND,
  ROLES,
  SEARCH_MAX_LENGTH,
  SECTIONS,
  STATIC_URL,
};
for (const [name, value] of Object.entries(globals)) {
  templates.addGlobal(name, value);
}
for (const [name, formatter] of Object.entries(formatters)) {
  templates.addFilter(name, formatter);
}

/** Sends a template, which can also read `response.locals`. */
export const sendView = (response, view, context) =>
  response.send(
    templates.render(`${view}.njk`, {...response.locals, ...context}),
  );

/** Sends a whole page, with the toast that the previous request left for it. */
export const sendPage = (response, view, context) => {
  const {session} = response.req;
  const {toast} = session;
  delete session.toast;
  sendView(response, view, {toast, ...context});
};

/** Redirects to a page that shows `toast` once. */
export const redirectWithToast = async (response, url, toast) => {
  const {session} = response.req;
  session.toast = toast;
  // A browser follows the Location header before express-session's own save ends.
  await promisify(session.save).call(session);
  response.redirect(303, url);
};
