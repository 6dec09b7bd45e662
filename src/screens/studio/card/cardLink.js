import UrlParse from 'url-parse';
import {buildEventLink} from '../../../utils/sharedLinks';
import {joinUrl} from '../../../utils/urls';

/** A longer link needs QR modules that are too small to scan from a card. */
const LINK_MAX_LENGTH = 500;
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

export const buildMemberLink = (config, profile, isSubdomainVerified) =>
  isSubdomainVerified
    ? `https://${profile.verifiedSubdomain}.${config.businessDomain}`
    : profile.referralUrl;

export const buildProductLink = (config, {shopPath}, memberId) => {
  const link = joinUrl(config.shopUrl, shopPath);
  return config.referralParameter
    ? setQueryParameter(link, config.referralParameter, memberId)
    : link;
};

/**
 * The link in a card's QR code, and what it opens.
 *
 * @param {object} options
 * @param {import('../../../services/api/types').PublicProfile} [options.profile]
 * @param {import('../../../services/api/types').Event} [options.event] The event of an invitation.
 * @param {import('../../../services/api/types').Product} [options.product] The first product of a product card.
 * @param {boolean} options.isSubdomainVerified
 */
export const buildCardLink = ({
  config,
  lang,
  profile,
  event,
  product,
  isSubdomainVerified,
}) => {
  if (event) {
    return {
      linkTarget: 'event',
      link: buildEventLink({
        apiUrl: config.apiUrl,
        eventId: event.id,
        memberId: profile?.memberId,
        lang,
      }),
    };
  }
  if (!profile) {
    return {linkTarget: 'catalog', link: config.catalogUrl};
  }
  if (product) {
    return {
      linkTarget: 'product',
      link: buildProductLink(config, product, profile.memberId),
    };
  }
  return {
    linkTarget: 'member',
    link: buildMemberLink(config, profile, isSubdomainVerified),
  };
};

export const isLinkEncodable = link => link.length <= LINK_MAX_LENGTH;

/** A link as it is printed: without its scheme, and abbreviated when too long to type. */
export const formatLink = link => {
  const text = link.replace(/^https?:\/\/|\/$/gi, '');
  if (text.length <= PRINTED_LINK_MAX_LENGTH) {
    return text;
  }
  const [hostAndPath] = text.split(/[?#]/);
  return `${hostAndPath.slice(0, PRINTED_LINK_MAX_LENGTH - 1)}…`;
};
