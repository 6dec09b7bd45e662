import {z} from 'zod';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {ROLES} from '../access/roles.js';
import {parseForm} from '../forms/formValues.js';
import {LANGUAGES} from '../languages.js';

const roleSchema = z.object({
  role: z.enum(Object.keys(ROLES), 'Choose a role.'),
  languages: z.array(z.string()),
});

const invitationSchema = roleSchema.extend({
  email: z.email('Enter one email address, such as anna@example.com.').max(254),
});

const createRoleFormParser = schema => body => {
  const {values, errors} = parseForm(schema, body);
  const isTranslator = values.role === 'translator';
  const languages = isTranslator
    ? LANGUAGE_CODES.filter(lang => values.languages.includes(lang))
    : [];
  if (isTranslator && languages.length === 0) {
    errors.languages = 'Choose at least one language.';
  }
  return {values: {...values, languages}, errors};
};

export const parseRoleForm = createRoleFormParser(roleSchema);
export const parseInvitationForm = createRoleFormParser(invitationSchema);

/** "Czech, French" */
export const describeLanguages = ({role, languages}) =>
  role === 'translator'
    ? languages
        .map(lang => LANGUAGES[lang].name)
        .sort()
        .join(', ')
    : 'All languages';

/** "Translator (Czech, French)" */
export const describeRole = person =>
  person.role === 'translator'
    ? `${ROLES.translator.title} (${describeLanguages(person)})`
    : ROLES[person.role].title;
