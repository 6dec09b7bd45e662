import {formatDateTime, formatLanguages} from '../../formatters.js';

const describeState = ({item, storedItem, now}) => {
  const {timeZone} = item.shared;
  if (item.state === 'draft') {
    return 'Draft saved';
  }
  if (item.state === 'scheduled') {
    return `Scheduled for ${formatDateTime(item.publishedAt, {timeZone, now})} (${timeZone})`;
  }
  return storedItem.state === 'published'
    ? 'Changes are live in the app'
    : 'Published in the app';
};

/** Names the changed languages of a published item that readers do not see, if any. */
export const describeHiddenLanguages = ({item, storedItem, changedLangs}) => {
  const hiddenLangs = changedLangs.filter(
    lang => item.versions[lang]?.isReady === false,
  );
  return storedItem.state === 'published' && hiddenLangs.length > 0
    ? `In progress and hidden from readers: ${formatLanguages(hiddenLangs)}`
    : undefined;
};

/** `result` is that of a successful saveContent. */
export const buildSaveToast = result => {
  const notice = describeHiddenLanguages(result);
  return notice ? `Saved. ${notice}` : describeState(result);
};
