import groupBy from 'lodash-es/groupBy.js';
import isEqual from 'lodash-es/isEqual.js';
import upperFirst from 'lodash-es/upperFirst.js';
import {formatLanguages, formatList} from '../../formatters.js';
import {listReadyLanguages} from '../versions.js';

const PHRASES_BY_CHANGE = {
  added: languages => `added ${languages}`,
  removed: languages => `removed ${languages}`,
  edited: languages => `edited ${languages}`,
  ready: languages => `marked ${languages} as ready`,
  inProgress: languages => `marked ${languages} as in progress`,
  upToDate: languages => `marked ${languages} as up to date`,
};

/** Names how a language changed, as a key of PHRASES_BY_CHANGE. */
const classifyChange = (before, after) => {
  if (!before || !after) {
    return after ? 'added' : 'removed';
  }
  if (!isEqual(before.fields, after.fields)) {
    return 'edited';
  }
  if (before.isReady !== after.isReady) {
    return after.isReady ? 'ready' : 'inProgress';
  }
  return 'upToDate';
};

const describeEdit = (contentType, {item, storedItem, changedLangs}) => {
  const labels = contentType.sharedFields
    .filter(({name}) => !isEqual(item.shared[name], storedItem.shared[name]))
    .map(({label}) => label.toLowerCase());
  const langsByChange = groupBy(changedLangs, lang =>
    classifyChange(storedItem.versions[lang], item.versions[lang]),
  );
  const phrases = Object.entries(langsByChange).map(([change, langs]) =>
    PHRASES_BY_CHANGE[change](formatLanguages(langs)),
  );
  if (labels.length > 0) {
    phrases.push(`changed the ${formatList(labels)}`);
  }
  return {
    action: 'edited',
    description: upperFirst(phrases.join('; ')),
    details: [formatLanguages(changedLangs), upperFirst(formatList(labels))],
  };
};

/** Returns a save's `description` for History, and its `action` and `details` for Activity. */
export const describeSave = ({contentType, intent}, plan) => {
  const {item, storedItem} = plan;
  const languages = formatLanguages(plan.changedLangs);
  if (intent === 'delete') {
    const details = [formatLanguages(Object.keys(item.versions))];
    return {action: 'deleted', description: 'Deleted', details};
  }
  if (intent === 'undelete') {
    const description = 'Restored as a draft';
    return {action: 'restored', description, details: ['As a draft']};
  }
  if (intent === 'import') {
    const description = `Imported ${languages}`;
    return {action: 'imported', description, details: [`XLIFF, ${languages}`]};
  }
  if (intent === 'revert') {
    const subject = `earlier ${languages ? `${languages} text` : 'shared fields'}`;
    const description = `Restored ${subject}`;
    return {action: 'restored', description, details: [upperFirst(subject)]};
  }
  if (item.state !== storedItem.state) {
    const action = item.state === 'draft' ? 'unpublished' : item.state;
    const details = [formatLanguages(listReadyLanguages(item))];
    return {action, description: upperFirst(action), details};
  }
  if (storedItem.revision === 0) {
    const description = `Created in ${languages}`;
    return {action: 'created', description, details: [languages]};
  }
  return describeEdit(contentType, plan);
};

/** Returns the `detail` of a save's entry in Activity. */
export const formatSaveDetail = (details, {hasClaims}) =>
  [...details, hasClaims && 'Claim wording reviewed']
    .filter(Boolean)
    .join(' · ');
