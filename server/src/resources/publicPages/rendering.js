import {fileURLToPath} from 'node:url';
import nunjucks from 'nunjucks';
import {renderIcon} from '../../renderIcon.js';
import {STRINGS_BY_LANGUAGE} from './languages.js';
import {listStoreLinks} from './storeLinks.js';

const resolveDirectory = name => fileURLToPath(new URL(name, import.meta.url));

export const PUBLIC_STATIC_DIRECTORY = resolveDirectory('static');

const templates = new nunjucks.Environment(
  new nunjucks.FileSystemLoader(resolveDirectory('views')),
  {autoescape: true, trimBlocks: true, lstripBlocks: true},
)
  .addGlobal('icon', renderIcon)
  .addGlobal('STRINGS_BY_LANGUAGE', STRINGS_BY_LANGUAGE);

/** Returns a function that sends a view in the language `context.lang`. */
export const createPageSender = config => (response, view, context) => {
  const html = templates.render(`${view}.njk`, {
    publicUrl: config.publicUrl,
    storeLinks: listStoreLinks(config, response.req.get('User-Agent')),
    strings: STRINGS_BY_LANGUAGE[context.lang],
    ...context,
  });
  // It is private because it depends on the visitor's language and phone.
  response.set('Cache-Control', 'private, no-cache').type('html').send(html);
};
