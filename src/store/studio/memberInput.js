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
