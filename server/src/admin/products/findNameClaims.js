import union from 'lodash-es/union.js';
import uniqBy from 'lodash-es/uniqBy.js';
import {LANGUAGE_CODES} from '../../apiSpec.js';
import {findClaimTerms} from '../../resources/claimTerms/repository.js';
import {findClaims} from '../../text/claims.js';
import {PRIMARY_LANGUAGE} from '../languages.js';

/** A product has one `name` for all readers, so every language's terms apply. */
export const findNameClaims = async (pool, name) => {
  const claims = [];
  // A word of several languages, such as "diabetes", is reported as English.
  for (const lang of union([PRIMARY_LANGUAGE], LANGUAGE_CODES)) {
    const terms = await findClaimTerms(pool, lang);
    claims.push(...findClaims(name, terms).map(claim => ({...claim, lang})));
  }
  return uniqBy(claims, 'start');
};
