import isEqual from 'lodash-es/isEqual.js';
import {withTransaction} from '../../../db/withTransaction.js';
import {recordActivity} from '../../../resources/activity/repository.js';
import {recordClaimReviews} from '../../../resources/contentItems/claimReviewRepository.js';
import {
  deleteVersion,
  replaceMediaReferences,
  writeItem,
  writeVersion,
} from '../../../resources/contentItems/editingRepository.js';
import {
  recordRevision,
  SHARED_UNIT,
} from '../../../resources/contentItems/historyRepository.js';
import {planNotification} from '../../../resources/notifications/repository.js';
import {getItemTitle} from '../versions.js';
import {describeSave, formatSaveDetail} from './describeSave.js';

const listChangedUnits = ({item, storedItem, changedLangs}) =>
  isEqual(item.shared, storedItem.shared)
    ? changedLangs
    : [SHARED_UNIT, ...changedLangs];

const hasChanges = plan =>
  listChangedUnits(plan).length > 0 ||
  plan.item.state !== plan.storedItem.state ||
  plan.item.deletedAt !== plan.storedItem.deletedAt;

const writeContent = async (client, {contentType, editor}, plan) => {
  const {item, changedLangs, analyses, now} = plan;
  const itemId = item.id;
  await writeItem(client, item, now);
  await contentType.repository.writeSharedFields?.(client, itemId, item.shared);
  for (const lang of changedLangs) {
    const version = item.versions[lang];
    if (version) {
      await writeVersion(client, {
        itemId,
        lang,
        version,
        analysis: analyses[lang],
        updatedBy: editor.email,
        now,
      });
    } else {
      await deleteVersion(client, {itemId, lang});
    }
  }
  const sharedPaths = contentType.listMediaPaths(item.shared);
  await replaceMediaReferences(client, itemId, sharedPaths);
  await planNotification(client, {itemId, now});
};

const recordSave = async (client, request, plan) => {
  const {contentType, editor, formId} = request;
  const {item, claims, now} = plan;
  const {action, description, details} = describeSave(request, plan);
  await recordRevision(client, item, {
    units: listChangedUnits(plan),
    description,
    savedBy: editor.email,
    formId,
    now,
  });
  await recordClaimReviews(client, {
    itemId: item.id,
    revision: item.revision,
    claims,
  });
  await recordActivity(client, {
    actor: editor.email,
    action,
    subject: contentType.subject,
    title: getItemTitle(contentType, item),
    detail: formatSaveDetail(details, {hasClaims: claims.length > 0}),
    itemId: item.id,
    now,
  });
};

/**
 * Writes the result of planSave with its history, in one transaction. Throws a
 * RevisionConflictError if the item was saved after the plan was made.
 */
export const commitPlan = async (pool, request, plan) => {
  if (hasChanges(plan)) {
    await withTransaction(pool, async client => {
      await writeContent(client, request, plan);
      await recordSave(client, request, plan);
    });
  }
};
