import {getContentType} from '../../src/admin/content/contentTypes.js';
import {findContentItem} from '../../src/resources/contentItems/repository.js';
import {parsePage} from './backOffice.js';
import {getItemUrl} from './forms.js';
import {fillTargets} from './xliff.js';

export const buildXliffUrl = (item, action) =>
  `${getItemUrl(item)}/xliff/${action}`;

export const downloadExport = (browser, item, lang) =>
  browser.agent
    .get(buildXliffUrl(item, 'download'))
    .query({lang})
    .responseType('blob');

/** Exports the item for `lang`, and returns the file with `translations` filled in. */
export const translateItem = async (browser, item, lang, translations) => {
  const {body} = await downloadExport(browser, item, lang).expect(200);
  return fillTargets(body.toString(), translations);
};

/** Uploads files by name, and returns the report's page. */
export const checkFiles = async (browser, item, files) => {
  const request = browser.agent
    .post(buildXliffUrl(item, 'import'))
    .set('X-CSRF-Token', browser.csrfToken);
  for (const [fileName, content] of Object.entries(files)) {
    request.attach('file', Buffer.from(content), fileName);
  }
  return parsePage(await request.expect(200));
};

/** Presses Import on a report, after changing `fields`. */
export const submitReport = (browser, {$}, fields) => {
  const form = $('main form');
  const entries = form.serializeArray();
  return browser.submitForm(form.attr('action'), {
    ...Object.fromEntries(entries.map(({name, value}) => [name, value])),
    lang: entries.filter(({name}) => name === 'lang').map(({value}) => value),
    ...fields,
  });
};

export const importFiles = async (browser, item, files, fields) =>
  submitReport(browser, await checkFiles(browser, item, files), fields);

export const findStoredItem = ({pool, clock}, {type, id}) =>
  findContentItem(pool, {
    contentType: getContentType(type),
    id,
    now: clock.now(),
  });
