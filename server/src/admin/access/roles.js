import {LANGUAGE_CODES} from '../../apiSpec.js';

/** A role has the rights of every role of a lower rank. */
export const ROLES = {
  administrator: {
    rank: 3,
    title: 'Administrator',
    icon: 'key-outline',
    description:
      'Does everything an editor does, and manages the team and the claim terms.',
  },
  editor: {
    rank: 2,
    title: 'Editor',
    icon: 'pencil-outline',
    description: 'Writes, publishes and deletes content in every language.',
  },
  translator: {
    rank: 1,
    title: 'Translator',
    icon: 'translate',
    description:
      'Edits their own languages and marks them as ready. Cannot publish or delete.',
  },
};

export const hasRole = (editor, role) =>
  ROLES[editor.role].rank >= ROLES[role].rank;

export const listEditableLanguages = editor =>
  hasRole(editor, 'editor') ? LANGUAGE_CODES : editor.languages;

export const canEditLanguage = (editor, lang) =>
  listEditableLanguages(editor).includes(lang);
