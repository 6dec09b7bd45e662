import groupBy from 'lodash-es/groupBy.js';
import isEqual from 'lodash-es/isEqual.js';
import mapValues from 'lodash-es/mapValues.js';
import omit from 'lodash-es/omit.js';
import pickBy from 'lodash-es/pickBy.js';
import {SHARED_UNIT} from '../../../resources/contentItems/historyRepository.js';
import {getUnit, listMissingFields, normalizeFields} from '../versions.js';

/** Returns null for a language without any text, which removes it. */
const buildVersion = (contentType, {requested, base, originalRevision}) => {
  const fields = normalizeFields(contentType, requested?.fields);
  if (!Object.values(fields).some(Boolean)) {
    return null;
  }
  const {isReady = true, isUpToDate, sourceRevision} = requested;
  const rendersOriginal = isUpToDate || !isEqual(fields, base?.fields);
  return {
    fields,
    isReady: isReady && listMissingFields(contentType, fields).length === 0,
    sourceRevision:
      sourceRevision ??
      (rendersOriginal ? originalRevision : base.sourceRevision),
  };
};

/** Returns the source revision of the original text that the editor had on screen. */
const getOriginalRevision = (request, {lang, storedItem, base}) => {
  const requested = request.versions?.[lang];
  const fields = requested
    ? normalizeFields(request.contentType, requested.fields)
    : base?.fields;
  const knownVersion = [base, storedItem.versions[lang]].find(version =>
    isEqual(version?.fields, fields),
  );
  return knownVersion?.sourceRevision ?? storedItem.revision + 1;
};

const buildRequestedUnits = (request, {storedItem, getBase}) => {
  const shared = {
    ...storedItem.shared,
    ...getBase(SHARED_UNIT),
    ...request.shared,
  };
  const originalRevision = getOriginalRevision(request, {
    lang: shared.originalLang,
    storedItem,
    base: getBase(shared.originalLang),
  });
  return {
    [SHARED_UNIT]: shared,
    ...mapValues(request.versions, (requested, lang) =>
      buildVersion(request.contentType, {
        // The original has no Ready switch.
        requested:
          lang === shared.originalLang
            ? {...requested, isReady: true}
            : requested,
        base: getBase(lang),
        originalRevision,
      }),
    ),
  };
};

/** Decides about a unit that both the editor and a concurrent editor have changed. */
const resolveOverlap = (overlap, resolutions = []) => {
  const {unit, revision, storedContent, requestedContent} = overlap;
  const isSameChange = isEqual(
    omit(storedContent, 'sourceRevision'),
    omit(requestedContent, 'sourceRevision'),
  );
  const resolution = resolutions.find(
    entry => entry.unit === unit && entry.revision === revision,
  );
  return isSameChange ? 'theirs' : (resolution?.choice ?? 'conflict');
};

/**
 * Merges a request into the stored item, three-way and unit by unit. A unit that
 * the editor left as it was keeps its stored content, whoever changed that since.
 *
 * @param {import('./planSave.js').SaveRequest} request
 */
export const mergeRequest = (request, {storedItem, concurrentChanges}) => {
  const getBase = unit =>
    unit in concurrentChanges
      ? concurrentChanges[unit].baseContent
      : getUnit(storedItem, unit);
  const editedUnits = pickBy(
    buildRequestedUnits(request, {storedItem, getBase}),
    (content, unit) => !isEqual(content, getBase(unit)),
  );
  const overlaps = Object.values(concurrentChanges)
    .filter(({unit}) => unit in editedUnits)
    .map(change => ({
      ...change,
      storedContent: getUnit(storedItem, change.unit),
      requestedContent: editedUnits[change.unit],
    }));
  const {theirs = [], conflict = []} = groupBy(overlaps, overlap =>
    resolveOverlap(overlap, request.resolutions),
  );
  const {[SHARED_UNIT]: shared = storedItem.shared, ...changedVersions} = omit(
    editedUnits,
    theirs.map(({unit}) => unit),
  );

  return {
    shared,
    isSharedChanged: shared !== storedItem.shared,
    versions: pickBy({...storedItem.versions, ...changedVersions}),
    changedLangs: Object.keys(changedVersions),
    conflicts: conflict,
  };
};
