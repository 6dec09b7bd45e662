import {DateTime} from 'luxon';
import {z} from 'zod';
import {createTextSchema} from '../../forms/schemas.js';

export const CONSENT_METHODS = [
  'Signed form',
  'Email',
  'Online form',
  'Text message',
];

// The zone in which each day begins first.
const EARLIEST_ZONE = 'UTC+14';

export const CONSENT_FIELDS = [
  ['authorName', 'Author', 'Enter the author’s name before publishing.'],
  ['authorContact', 'Contact', 'Enter how to reach the author.'],
  ['consentDate', 'Date of consent', 'Enter the date of the consent.'],
  ['consentMethod', 'Form of consent', 'Choose how the consent was given.'],
].map(([name, label, requiredMessage]) => ({
  name,
  label,
  format: 'text',
  isKeptOnRestore: true,
  requiredMessage,
}));

const isConsentDate = text =>
  z.iso.date().safeParse(text).success && text >= '2000';

export const consentSchema = z.object({
  authorName: createTextSchema(100),
  authorContact: createTextSchema(200),
  consentDate: z
    .string()
    .refine(
      text => text === '' || isConsentDate(text),
      'Enter a date from the year 2000 on.',
    ),
  consentMethod: z.enum(['', ...CONSENT_METHODS], 'Choose from the list.'),
});

const listMissingFields = shared =>
  CONSENT_FIELDS.filter(({name}) => !shared[name]);

export const lacksConsent = shared => listMissingFields(shared).length > 0;

/** Returns errors by field name. A testimonial that is live without a record may stay so. */
export const checkConsent = ({item, storedItem, now}) => {
  const today = DateTime.fromJSDate(now, {zone: EARLIEST_ZONE}).toISODate();
  if (item.shared.consentDate > today) {
    return {consentDate: 'The date of consent cannot be in the future.'};
  }
  const isExempt =
    item.state === 'draft' ||
    (storedItem.state !== 'draft' && lacksConsent(storedItem.shared));
  const missingFields = isExempt ? [] : listMissingFields(item.shared);
  return Object.fromEntries(
    missingFields.map(({name, requiredMessage}) => [name, requiredMessage]),
  );
};
