import {randomUUID} from 'node:crypto';
import {getContentType} from '../../server/src/admin/content/contentTypes.js';
import {saveContent} from '../../server/src/admin/content/saving/saveContent.js';
import {resolveRelativeTime, TIME_ZONE} from './relativeTime.mjs';
import {DEMO_EDITOR} from './seedEditor.mjs';

const PUBLICATION_HOUR = 9;

/**
 * Saves an item as the demo editor. `dayOffset` is negative when published,
 * positive when scheduled and null for a draft. Each of `versions` has `lang`
 * and its fields.
 */
export const seedItem = async (
  context,
  {type, dayOffset, shared, versions},
) => {
  const isDraft = dayOffset === null;
  const publishAt = isDraft
    ? null
    : resolveRelativeTime(context.now, {dayOffset, hour: PUBLICATION_HOUR});
  const {isSaved, errors, claims} = await saveContent(context, {
    contentType: getContentType(type),
    id: randomUUID(),
    editor: {email: DEMO_EDITOR.email, role: 'editor'},
    intent: isDraft ? 'save' : 'publish',
    shared: {
      originalLang: 'en',
      audience: null,
      publishAt: publishAt?.toISOString() ?? null,
      timeZone: TIME_ZONE,
      notifyReaders: dayOffset > 0,
      ...shared,
    },
    versions: Object.fromEntries(
      versions.map(({lang, ...fields}) => [lang, {fields}]),
    ),
  });
  if (!isSaved) {
    throw new Error(
      `A ${type} in dev/seed was rejected: ${JSON.stringify({errors, claims})}`,
    );
  }
};
