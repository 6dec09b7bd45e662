// Whitespace and invisible characters, which come with pasted text.
const BLANK_CHARACTERS = /[\s\p{Cf}]/gu;

const removeBlanks = text =>
  text.normalize('NFKC').replace(BLANK_CHARACTERS, '');

/** "#tl-48201" becomes "TL48201". The result may still fail MEMBER_ID_PATTERN. */
export const normalizeMemberId = text =>
  removeBlanks(text)
    .replace(/^#|\p{Pd}/gu, '')
    .toUpperCase();

/**
 * Accepts a subdomain, or a link on `businessDomain`. Any other link is
 * returned whole, so that it fails SUBDOMAIN_PATTERN.
 */
export const normalizeSubdomain = (text, businessDomain) => {
  const input = removeBlanks(text).toLowerCase();
  const [host] = input.replace(/^https?:\/\//, '').split(/[/?#]/);
  const suffix = `.${businessDomain.toLowerCase()}`;
  return (host.endsWith(suffix) && host.slice(0, -suffix.length)) || input;
};

const PHONE_PATTERN = /^\(?\+?[\d ()./-]+$/;
const PHONE_DIGITS_PATTERN = /^\d{5,17}$/;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Keeps the typed spacing, and strips what comes with a pasted link. */
const normalizeContact = text =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/^\s*(tel|mailto):/i, '')
    .replace(/\s+/g, ' ')
    .trim();

/** Returns the number as a card prints it: '' when `text` is blank, and null when it is invalid. */
export const parsePhone = text => {
  const phone = normalizeContact(text).replace(/\p{Pd}/gu, '-');
  const isValid =
    PHONE_PATTERN.test(phone) &&
    PHONE_DIGITS_PATTERN.test(phone.replace(/\D/g, ''));
  return isValid || phone === '' ? phone : null;
};

/** Returns the email address as a card prints it: '' when `text` is blank, and null when it is invalid. */
export const parseEmail = text => {
  const email = normalizeContact(text);
  return EMAIL_PATTERN.test(email) || email === '' ? email : null;
};
