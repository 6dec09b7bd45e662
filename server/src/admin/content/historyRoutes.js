import groupBy from 'lodash-es/groupBy.js';
import isEqual from 'lodash-es/isEqual.js';
import pick from 'lodash-es/pick.js';
import sortBy from 'lodash-es/sortBy.js';
import {z} from 'zod';
import {
  findRevision,
  findSnapshot,
  listRevisions,
  SHARED_UNIT,
} from '../../resources/contentItems/historyRepository.js';
import {findContentItem} from '../../resources/contentItems/repository.js';
import {hasRole} from '../access/roles.js';
import {PageError, requireRecord} from '../errorPages.js';
import {revisionSchema} from '../forms/formIdentity.js';
import {readFormValues} from '../forms/formValues.js';
import {LANGUAGE_OPTIONS} from '../languages.js';
import {loadListPage} from '../listPage.js';
import {redirectWithToast, sendPage, sendView} from '../rendering.js';
import {compareUnits} from './compareUnits.js';
import {buildConfirmation} from './saving/buildConfirmation.js';
import {describeHiddenLanguages} from './saving/buildSaveToast.js';
import {saveContent} from './saving/saveContent.js';
import {getUnit} from './versions.js';

const PAGE_SIZE = 50;
const LANGUAGE_UNITS = LANGUAGE_OPTIONS.map(({value}) => value);
const UNITS = [...LANGUAGE_UNITS, SHARED_UNIT];

const selectionSchema = z.object({
  revision: revisionSchema,
  baseRevision: revisionSchema,
  unit: z.enum(UNITS).catch(undefined),
});

const parseSelection = source =>
  selectionSchema.parse(readFormValues(selectionSchema, source));

const listRestorableFields = contentType =>
  contentType.sharedFields.filter(field => !field.isKeptOnRestore);

/** The part of a save request that restores `content`. */
const buildRestoration = (contentType, unit, content) =>
  unit === SHARED_UNIT
    ? {
        shared: pick(
          content,
          listRestorableFields(contentType).map(({name}) => name),
        ),
      }
    : {versions: {[unit]: content}};

const loadComparison = async (pool, {contentType, item, editor, selection}) => {
  const itemId = item.id;
  const {revision} = selection;
  // The shared fields include the consent record, which translators never see.
  const isEditor = hasRole(editor, 'editor');
  const candidateUnits = isEditor ? UNITS : LANGUAGE_UNITS;
  const selected = requireRecord(
    await findRevision(pool, {itemId, revision, candidateUnits}),
  );
  const units = sortBy(
    selected.units,
    entry => !entry.isChanged,
    entry => entry.unit !== item.shared.originalLang,
  );
  const {unit} = units.find(entry => entry.unit === selection.unit) ?? units[0];
  const after = await findSnapshot(pool, {itemId, unit, revision});
  const before = selected.isFirst
    ? after
    : await findSnapshot(pool, {itemId, unit, revision: revision - 1});
  const isCurrent = isEqual(
    buildRestoration(contentType, unit, after),
    buildRestoration(contentType, unit, getUnit(item, unit)),
  );
  return {
    selected,
    unit,
    unitGroups: groupBy(units, entry =>
      entry.isChanged ? 'Changed' : 'Unchanged',
    ),
    rows: await compareUnits(pool, {contentType, unit, before, after}),
    restorableLabels: listRestorableFields(contentType).map(({label}) => label),
    canRestore: isEditor && after !== null && !isCurrent,
  };
};

/** Adds the page that compares an item's saves, and the restoration of one. */
export const addHistoryRoutes = (router, dependencies, contentType) => {
  const {pool, clock} = dependencies;
  const {section} = contentType;
  const route = router.route(`${section.path}/:id/history`);

  route.get(async (request, response) => {
    const {id} = request.params;
    const item = requireRecord(
      await findContentItem(pool, {contentType, id, now: clock.now()}),
    );
    const list = await loadListPage(request, {pageSize: PAGE_SIZE}, filter =>
      listRevisions(pool, {...filter, itemId: item.id}),
    );
    const {revision, unit} = parseSelection(request.query);
    const comparison = await loadComparison(pool, {
      contentType,
      item,
      editor: response.locals.editor,
      selection: {revision: revision || list.items[0].revision, unit},
    });
    sendPage(response, 'content/history', {section, item, list, ...comparison});
  });

  route.post(async ({params: {id}, body}, response) => {
    const {revision, baseRevision, unit} = parseSelection(body);
    const content = requireRecord(
      await findSnapshot(pool, {itemId: id, unit, revision}),
    );
    const result = await saveContent(dependencies, {
      contentType,
      id,
      editor: response.locals.editor,
      intent: 'revert',
      baseRevision,
      claimReview: body.claimReview,
      ...buildRestoration(contentType, unit, content),
    });
    if (result.isSaved) {
      const query = unit === SHARED_UNIT ? '' : `?lang=${unit}`;
      const url = `${section.url}/${id}${query}`;
      const notice = describeHiddenLanguages(result);
      return redirectWithToast(
        response,
        url,
        notice ? `Restored. ${notice}` : 'The earlier version was restored',
      );
    }
    const [error] = Object.values(result.errors);
    if (error) {
      throw new PageError(422, `This version cannot be restored. ${error}`);
    }
    const [conflict] = result.conflicts;
    if (conflict) {
      throw new PageError(
        409,
        `Not restored: ${conflict.savedBy} has changed this since you opened History. Reload the page to see how.`,
      );
    }
    const confirmation = buildConfirmation(contentType, result);
    return sendView(response.status(428), confirmation.view, confirmation);
  });
};
