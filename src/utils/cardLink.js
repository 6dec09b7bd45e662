import UrlParse from 'url-parse';
import {joinUrl} from './urls';

/** A longer link needs QR modules that are too small to scan from a card. */
export const LINK_MAX_LENGTH = 500;
const PRINTED_LINK_MAX_LENGTH = 64;

/** Edits the raw query, since parsing it would drop repeated keys. */
const setQueryParameter = (link, name, value) => {
  const url = new UrlParse(link);
  const prefix = `${encodeURIComponent(name)}=`;
  const otherPairs = url.query
    .slice(1)
    .split('&')
    .filter(pair => pair && !pair.startsWith(prefix));
  const query = [...otherPairs, prefix + encodeURIComponent(value)].join('&');
  return `${url.origin}${url.pathname}?${query}${url.hash}`;
};

/**
 * The link in a card's QR code.
 *
 * @param {object} options
 * @param {import('../services/api/types').PublicProfile} [options.profile]
 * @param {import('../services/api/types').Product} [options.product] The first product of a product card.
 * @param {boolean} options.isSubdomainVerified
 */
export const buildCardLink = ({
  config,
  profile,
  product,
  isSubdomainVerified,
}) => {
  if (!profile) {
    return config.catalogUrl;
  }
  if (product) {
    const link = joinUrl(config.shopUrl, product.shopPath);
    return config.referralParameter
      ? setQueryParameter(link, config.referralParameter, profile.memberId)
      : link;
  }
  return isSubdomainVerified
    ? `https://${profile.verifiedSubdomain}.${config.businessDomain}`
    : profile.referralUrl;
};

/** A link as it is printed: without its scheme, and abbreviated when too long to type. */
export const formatLink = link => {
  const text = link.replace(/^https?:\/\/|\/$/gi, '');
  if (text.length <= PRINTED_LINK_MAX_LENGTH) {
    return text;
  }
  const [hostAndPath] = text.split(/[?#]/);
  return `${hostAndPath.slice(0, PRINTED_LINK_MAX_LENGTH - 1)}…`;
};
