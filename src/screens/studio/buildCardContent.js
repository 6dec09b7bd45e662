import {buildCardLink, LINK_MAX_LENGTH} from '../../utils/cardLink';
import {resolveMediaUrl} from '../../utils/urls';

/**
 * Everything that a card shows.
 *
 * @typedef {object} CardContent
 * @property {'invitation' | 'product' | 'business'} type
 * @property {'light' | 'dark'} style
 * @property {'square' | 'portrait'} format
 * @property {string} message
 * @property {string} link
 * @property {boolean} isLinkEncodable
 * @property {{id: string, name: string, photoUri: ?string} | null} member
 * @property {{id: string, name: string, imageUri: string, thumbnailUri: string}[]} products
 */

/** @returns {CardContent} */
export const buildCardContent = ({
  config,
  draft,
  profile,
  photoUri,
  products,
  isSubdomainVerified,
}) => {
  const {type, style, format, message} = draft;
  const link = buildCardLink({
    config,
    profile,
    product: type === 'product' ? products[0] : undefined,
    isSubdomainVerified,
  });

  return {
    type,
    style,
    format,
    message,
    link,
    isLinkEncodable: link.length <= LINK_MAX_LENGTH,
    member: profile
      ? {id: profile.memberId, name: profile.displayName, photoUri}
      : null,
    products: products.map(({id, name, imageUrl, thumbnailUrl}) => ({
      id,
      name,
      imageUri: resolveMediaUrl(config.apiUrl, imageUrl),
      thumbnailUri: resolveMediaUrl(config.apiUrl, thumbnailUrl),
    })),
  };
};
