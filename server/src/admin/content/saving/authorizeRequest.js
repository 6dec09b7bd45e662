import {canEditLanguage, hasRole} from '../../access/roles.js';
import {AccessDeniedError} from '../../errorPages.js';
import {LANGUAGES} from '../../languages.js';

const TRANSLATOR_INTENTS = ['save', 'import'];

/**
 * Throws an AccessDeniedError unless the request's editor may make all of it.
 *
 * @param {import('./planSave.js').SaveRequest} request
 */
export const authorizeRequest = ({editor, intent, shared, versions = {}}) => {
  if (
    !hasRole(editor, 'editor') &&
    (shared || !TRANSLATOR_INTENTS.includes(intent))
  ) {
    throw new AccessDeniedError(
      'A translator can change only the text of their own languages.',
    );
  }
  const deniedLang = Object.keys(versions).find(
    lang => !canEditLanguage(editor, lang),
  );
  if (deniedLang) {
    throw new AccessDeniedError(
      `${LANGUAGES[deniedLang].name} is not one of your languages, so nothing was saved.`,
    );
  }
};
