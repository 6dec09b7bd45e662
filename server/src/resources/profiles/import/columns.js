import {MEMBER_ID_PATTERN, SUBDOMAIN_PATTERN} from '../../../apiSpec.js';
import {HTTP_URL_MESSAGE, isHttpUrl} from '../../../text/httpUrl.js';

const MAX_NAME_LENGTH = 100;

/** Converts full-width characters and removes invisible ones. */
const normalizeCode = text => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

// Must accept what the app's Studio accepts.
const normalizeMemberId = text =>
  normalizeCode(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .replace(/^#/, '')
    .replace(/[a-z]+/g, letters => letters.toUpperCase());

/** Returns the host name of a URL or of a bare host, in lower case. */
export const extractHostname = text =>
  normalizeCode(text)
    .trim()
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?([^/?#.]*\.[^/?#]*).*$/, '$1');

const normalizeSubdomain = (text, {businessDomain}) => {
  const hostname = extractHostname(text);
  const suffix = `.${businessDomain}`;
  return businessDomain && hostname.endsWith(suffix)
    ? hostname.slice(0, -suffix.length)
    : hostname;
};

const normalizeUrl = text => text.replace(/\p{Cf}/gu, '').trim();

/** The columns of the member file, in the order of its template. */
export const COLUMNS = [
  {
    name: 'member_id',
    field: 'memberId',
    isRequired: true,
    normalizeValue: normalizeMemberId,
    isValid: value => MEMBER_ID_PATTERN.test(value),
    message: 'A member ID has 4 to 20 letters or digits.',
  },
  {
    name: 'display_name',
    field: 'displayName',
    isRequired: true,
    normalizeValue: text => text.normalize().replace(/\s+/g, ' ').trim(),
    isValid: value => value.length <= MAX_NAME_LENGTH && !/\p{Cc}/u.test(value),
    message: `A name has at most ${MAX_NAME_LENGTH} characters, and no control characters.`,
  },
  {
    name: 'referral_url',
    field: 'referralUrl',
    isRequired: true,
    normalizeValue: normalizeUrl,
    isValid: isHttpUrl,
    message: HTTP_URL_MESSAGE,
  },
  {
    name: 'photo_url',
    field: 'photoUrl',
    isRequired: false,
    normalizeValue: normalizeUrl,
    isValid: isHttpUrl,
    message: HTTP_URL_MESSAGE,
  },
  {
    name: 'verified_subdomain',
    field: 'verifiedSubdomain',
    isRequired: false,
    normalizeValue: normalizeSubdomain,
    isValid: value => SUBDOMAIN_PATTERN.test(value),
    message:
      'A subdomain has 3 to 30 letters, digits or hyphens. A full address must be on the business domain that you enter with the file.',
  },
];
