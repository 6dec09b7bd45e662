import {createHash} from 'node:crypto';
import differenceBy from 'lodash-es/differenceBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import {findClaimTerms} from '../../../resources/claimTerms/repository.js';
import {listReviewedClaims} from '../../../resources/contentItems/claimReviewRepository.js';
import {findClaims} from '../../../text/claims.js';

const getClaimKey = ({lang, sentence}) =>
  JSON.stringify([lang, sentence.before, sentence.match, sentence.after]);

/**
 * Finds the claim terms in `text` whose sentence no review of this item covers.
 *
 * @returns {Promise<(import('../../../text/claims.js').Claim & {lang: string})[]>}
 */
export const findUnreviewedClaims = async (pool, {itemId, lang, text}) => {
  const terms = await findClaimTerms(pool, lang);
  const claims = findClaims(text, terms).map(claim => ({...claim, lang}));
  if (claims.length === 0) {
    return [];
  }
  const reviewedClaims = await listReviewedClaims(pool, {itemId, lang});
  return differenceBy(uniqBy(claims, getClaimKey), reviewedClaims, getClaimKey);
};

/** A review returns this value, so it covers exactly the sentences that were shown. */
export const digestClaims = claims =>
  createHash('sha256')
    .update(claims.map(getClaimKey).sort().join())
    .digest('hex');
