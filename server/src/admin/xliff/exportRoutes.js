import intersection from 'lodash-es/intersection.js';
import {canEditLanguage} from '../access/roles.js';
import {getLanguageState} from '../content/versions.js';
import {PageError} from '../errorPages.js';
import {runJob} from '../jobs/runJob.js';
import {LANGUAGE_OPTIONS} from '../languages.js';
import {sendView} from '../rendering.js';

/** The languages that the item's audience still needs are selected. */
const listLanguageChoices = ({item, editor}) =>
  LANGUAGE_OPTIONS.filter(
    ({value}) =>
      value !== item.shared.originalLang && canEditLanguage(editor, value),
  ).map(({value, label}) => {
    const state = getLanguageState(item, value);
    const isInAudience = item.shared.audience?.includes(value) ?? true;
    return {value, label, state, isSelected: isInAudience && state !== 'ready'};
  });

export const addExportRoutes = (router, {path, contentType}) => {
  router.get(`${path}/export`, (request, response) =>
    sendView(response, 'xliff/export', {
      choices: listLanguageChoices(response.locals),
    }),
  );

  router.get(`${path}/download`, async (request, response) => {
    const {item} = response.locals;
    const langs = intersection(
      listLanguageChoices(response.locals).map(({value}) => value),
      [request.query.lang].flat(),
    );
    if (langs.length === 0) {
      throw new PageError(400, 'Choose at least one of your languages.');
    }
    const controller = new AbortController();
    response.on('close', () => controller.abort(new PageError(400)));
    const {fileName, content} = await runJob({
      name: 'buildXliffDownload',
      options: {item, versionFields: contentType.versionFields, langs},
      signal: controller.signal,
    });
    response.attachment(fileName).send(Buffer.from(content));
  });
};
