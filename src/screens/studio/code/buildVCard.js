import {BRAND_NAME} from '../../../constants/brand';

const escapeText = text =>
  text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** In "+49 (0) 171…", the 0 is dialed only without the country code. */
const formatDialableNumber = phone =>
  phone.replace(/(\+\d+\W*)\(0\)/, '$1').replace(/[^+\d]/g, '');

/**
 * The contact of a business card. It is version 3.0 with explicit charsets, since
 * iPhones garble the names of version 4.0. The name is not split into its parts.
 *
 * @param {import('../../../store/studio/keptCardFormat').CardContent} card
 */
export const buildVCard = ({member, link}, t) =>
  [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N;CHARSET=UTF-8:;${escapeText(member.name)};;;`,
    `FN;CHARSET=UTF-8:${escapeText(member.name)}`,
    `TITLE;CHARSET=UTF-8:${escapeText(`${t('card.memberRole')}, ${BRAND_NAME}`)}`,
    member.phone && `TEL:${formatDialableNumber(member.phone)}`,
    member.email && `EMAIL:${escapeText(member.email)}`,
    `URL:${link}`,
    'END:VCARD',
  ]
    .filter(Boolean)
    .map(line => `${line}\r\n`)
    .join('');
