import {Router} from 'express';
import difference from 'lodash-es/difference.js';
import truncate from 'lodash-es/truncate.js';
import xor from 'lodash-es/xor.js';
import {z} from 'zod';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {withTransaction} from '../../db/withTransaction.js';
import {recordActivity} from '../../resources/activity/repository.js';
import {
  changeClaimTerms,
  findClaimTerms,
} from '../../resources/claimTerms/repository.js';
import {getStarterTerms} from '../../resources/claimTerms/starterTerms.js';
import {requireRecord} from '../errorPages.js';
import {createFormIdentity} from '../forms/formIdentity.js';
import {readFormValues} from '../forms/formValues.js';
import {LANGUAGE_OPTIONS, LANGUAGES} from '../languages.js';
import {redirectWithToast, sendPage} from '../rendering.js';
import {SECTIONS} from '../sections.js';
import {checkTerms, splitTerms} from './termsForm.js';

const section = SECTIONS.claimTerm;

const formSchema = z.object({
  terms: z.string(),
  initialTerms: z.string(),
  isBackup: z.string(),
});

const describeChange = ({addedTerms, removedTerms}) =>
  Object.entries({Added: addedTerms, Removed: removedTerms})
    .filter(([, terms]) => terms.length > 0)
    .map(
      ([verb, terms]) => `${verb} ${truncate(terms.join(', '), {length: 200})}`,
    )
    .join('. ');

const sendForm = (response, {lang, values, error}) =>
  sendPage(response.status(error ? 422 : 200), 'claimTerms/form', {
    section,
    lang,
    heading: `${LANGUAGES[lang].name} claim terms`,
    stored: {id: lang},
    identity: createFormIdentity(),
    form: {values, errors: {terms: error}},
    isSubmitted: response.req.method === 'POST',
    isInvalid: Boolean(error),
  });

// The ID of a list is its language code.
export const createClaimTermEditingRouter = ({pool, clock}) => {
  const router = Router();

  const listSortedTerms = async lang =>
    (await findClaimTerms(pool, lang)).toSorted(
      new Intl.Collator(lang).compare,
    );

  const saveChange = (change, editor) =>
    withTransaction(pool, async client => {
      await changeClaimTerms(client, change);
      await recordActivity(client, {
        actor: editor.email,
        action: 'edited',
        subject: section.title,
        title: LANGUAGES[change.lang].name,
        detail: describeChange(change),
        now: clock.now(),
      });
    });

  router.get(section.path, async (request, response) => {
    const termLists = [];
    for (const {value: lang, label: name} of LANGUAGE_OPTIONS) {
      const terms = await listSortedTerms(lang);
      const isStarter = xor(terms, getStarterTerms(lang)).length === 0;
      termLists.push({lang, name, terms, isStarter});
    }
    sendPage(response, 'claimTerms/list', {section, termLists});
  });

  router.param('id', (request, response, next, lang) => {
    requireRecord(LANGUAGE_CODES.includes(lang));
    next();
  });

  router.get(`${section.path}/:id`, async (request, response) => {
    const lang = request.params.id;
    const terms = (await listSortedTerms(lang)).join('\n');
    sendForm(response, {lang, values: {terms, initialTerms: terms}});
  });

  router.post(`${section.path}/:id`, async (request, response) => {
    const lang = request.params.id;
    const values = readFormValues(formSchema, request.body);
    const terms = splitTerms(values.terms);
    const error = checkTerms(terms);
    if (error || values.isBackup) {
      return sendForm(response, {lang, values, error});
    }

    // Only the difference is saved, which keeps a concurrent editor's changes.
    const initialTerms = splitTerms(values.initialTerms);
    const addedTerms = difference(terms, initialTerms);
    const removedTerms = difference(initialTerms, terms);
    if (addedTerms.length + removedTerms.length > 0) {
      await saveChange(
        {lang, addedTerms, removedTerms},
        response.locals.editor,
      );
    }
    return redirectWithToast(response, section.url, 'Claim terms saved');
  });

  return router;
};
