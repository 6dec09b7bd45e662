import {canEditLanguage, hasRole} from '../../access/roles.js';
import {AccessDeniedError} from '../../errorPages.js';
import {LANGUAGES} from '../../languages.js';

const TRANSLATOR_INTENTS = ['save', 'import'];

/**
 * Throws an AccessDeniedError unless the request's editor may make all of its
 * changes. A form from before a role change also submits units that it left alone.
 *
 * @param {import('./planSave.js').SaveRequest} request
 * @param {ReturnType<typeof import('./mergeRequest.js').mergeRequest>} merge
 */
export const authorizeRequest = (
  {editor, intent},
  {isSharedChanged, changedLangs},
) => {
  if (
    !hasRole(editor, 'editor') &&
    (isSharedChanged || !TRANSLATOR_INTENTS.includes(intent))
  ) {
    throw new AccessDeniedError(
      'A translator can change only the text of their own languages.',
    );
  }
  const deniedLang = changedLangs.find(lang => !canEditLanguage(editor, lang));
  if (deniedLang) {
    throw new AccessDeniedError(
      `${LANGUAGES[deniedLang].name} is not one of your languages, so nothing was saved.`,
    );
  }
};
