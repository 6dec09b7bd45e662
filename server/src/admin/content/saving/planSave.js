import mapKeys from 'lodash-es/mapKeys.js';
import pickBy from 'lodash-es/pickBy.js';
import {findConcurrentChanges} from '../../../resources/contentItems/historyRepository.js';
import {findAnyContentItem} from '../../../resources/contentItems/repository.js';
import {requireRecord} from '../../errorPages.js';
import {checkOriginal} from '../versions.js';
import {analyzeVersion} from './analyzeVersion.js';
import {authorizeRequest} from './authorizeRequest.js';
import {digestClaims, findUnreviewedClaims} from './claimReview.js';
import {mergeRequest} from './mergeRequest.js';
import {resolvePublication} from './resolvePublication.js';

/**
 * @typedef {object} SaveRequest
 * @property {import('../contentTypes.js').ContentType} contentType
 * @property {string} id An unknown ID creates the item, which needs all of `shared`.
 * @property {{email: string | null, role: string, languages?: string[]}} editor
 * @property {'save' | 'publish' | 'publishNow' | 'unpublish' | 'import' | 'revert'
 *   | 'delete' | 'undelete'} intent "import" and "revert" act as "save" does.
 * @property {object} [shared] The shared fields to set.
 * @property {Record<string, RequestedVersion | null>} [versions] By language. An
 *   absent language is untouched; null or a language without text is removed.
 * @property {number} [baseRevision] The revision that the editor started from.
 *   Without it, the request conflicts with nothing.
 * @property {string} [formId] Earlier saves with this ID are the editor's own.
 * @property {{unit: string, revision: number, choice: 'mine' | 'theirs'}[]} [resolutions]
 *   The editor's choices about the conflicts of an earlier attempt.
 * @property {string} [claimReview] The `claimDigest` that the editor has reviewed.
 */

/**
 * @typedef {object} RequestedVersion
 * @property {Record<string, string>} fields
 * @property {boolean} [isReady] True by default. An incomplete version is never ready.
 * @property {boolean} [isUpToDate] Clears Outdated without a change of text.
 * @property {number} [sourceRevision] For a translation of an earlier original.
 */

const NEW_ITEM = {
  revision: 0,
  state: 'draft',
  publishedAt: null,
  deletedAt: null,
  shared: null,
  versions: {},
};

const loadStoredItem = async (pool, request, now) => {
  const {contentType, id, intent, shared} = request;
  const item = await findAnyContentItem(pool, {contentType, id, now});
  if (!item && shared) {
    return NEW_ITEM;
  }
  requireRecord(item?.type === contentType.name);
  requireRecord(!item.deletedAt || intent === 'undelete');
  return item;
};

// One language at a time, so other requests are served between its queries.
const inspectVersions = async (pool, contentType, plan) => {
  const {item, storedItem, changedLangs} = plan;
  const result = {analyses: {}, errors: {}, claims: []};
  for (const [lang, {fields, isReady}] of Object.entries(item.versions)) {
    const isVisible = isReady && item.state !== 'draft';
    const becomesVisible = isVisible && storedItem.state === 'draft';
    if (!changedLangs.includes(lang) && !becomesVisible) {
      continue;
    }
    const analysis = await analyzeVersion(pool, contentType, fields);
    result.analyses[lang] = analysis;
    Object.assign(
      result.errors,
      mapKeys(analysis.errors, (message, name) => `${lang}.${name}`),
    );
    if (isVisible) {
      const options = {itemId: item.id, lang, text: analysis.text};
      result.claims.push(...(await findUnreviewedClaims(pool, options)));
    }
  }
  return result;
};

/**
 * Works out, without writing, the item that a request would store and what
 * prevents that: `errors` by field name, `conflicts` and unreviewed `claims`.
 *
 * @param {import('../../../createApp.js').Dependencies} dependencies
 * @param {SaveRequest} request
 */
export const planSave = async ({pool, clock}, request) => {
  const {contentType, id, intent, formId} = request;
  const now = clock.now();
  const storedItem = await loadStoredItem(pool, request, now);
  const concurrentChanges = await findConcurrentChanges(pool, {
    itemId: id,
    baseRevision: request.baseRevision ?? storedItem.revision,
    formId,
  });
  const merge = mergeRequest(request, {storedItem, concurrentChanges});
  authorizeRequest(request, merge);
  const {shared, versions, changedLangs, conflicts} = merge;
  const publication = resolvePublication(intent, {
    shared,
    storedItem,
    now,
  });
  const item = {
    id,
    type: contentType.name,
    revision: storedItem.revision + 1,
    state: publication.state,
    publishedAt: publication.publishedAt,
    deletedAt: intent === 'delete' ? now : null,
    shared: publication.shared,
    versions,
  };
  const plan = {intent, item, storedItem, changedLangs, conflicts, now};
  const {analyses, errors, claims} = await inspectVersions(
    pool,
    contentType,
    plan,
  );
  // Nothing about its content prevents unpublishing or deleting an item.
  const isEdit = !['unpublish', 'delete', 'undelete'].includes(intent);
  return {
    ...plan,
    analyses,
    claims,
    claimDigest: digestClaims(claims),
    errors: pickBy({
      // A conflict comes first, because a concurrent schedule can cause this error.
      publishAt: conflicts.length === 0 && publication.error,
      ...(isEdit && (await contentType.checkItem(pool, plan))),
      ...checkOriginal(contentType, item),
      ...pickBy(errors),
    }),
  };
};
