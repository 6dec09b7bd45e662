import union from 'lodash-es/union.js';
import {LANGUAGE_CODES} from '../../../apiSpec.js';
import {countNotifiedDevices} from '../../../resources/devices/repository.js';
import {PRIMARY_LANGUAGE} from '../../languages.js';
import {
  getItemTitle,
  groupLanguagesByState,
  listReadyLanguages,
} from '../versions.js';

/** What publishing `item` will do. */
export const describePublication = async (pool, contentType, {item, now}) => {
  const {shared, publishedAt} = item;
  const readyLangs = listReadyLanguages(item);
  const fallbackLang =
    contentType.hasLanguageFallback &&
    (readyLangs.includes(PRIMARY_LANGUAGE)
      ? PRIMARY_LANGUAGE
      : shared.originalLang);
  const audience = shared.audience ?? LANGUAGE_CODES;
  const readerLangs = fallbackLang ? audience : readyLangs;
  const hasEnded = contentType.hasEnded(
    shared,
    publishedAt > now ? publishedAt : now,
  );
  return {
    // A language outside the audience is a fallback, and is on the public page.
    langsByState: groupLanguagesByState(item, union(audience, readyLangs)),
    fallbackLang,
    hasEnded,
    canNotify: contentType.canNotify,
    deviceCount:
      shared.notifyReaders && !hasEnded
        ? await countNotifiedDevices(pool, {
            type: item.type,
            langs: readerLangs,
          })
        : undefined,
  };
};

/** The dialog that asks before `plan` is saved, with a review of its claims. */
export const buildConfirmation = (
  contentType,
  {item, claims, claimDigest},
) => ({
  view: 'content/saveConfirmation',
  section: contentType.section,
  title: getItemTitle(contentType, item),
  item,
  claims,
  claimDigest,
});
