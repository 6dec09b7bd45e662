import cases from '../../../../../server/test/support/claimCases.json';
import {buildClaimPattern, findClaims} from '../findClaims';

it.each(cases)('$description', ({terms, text, expectedMatches}) => {
  const claims = findClaims(text, buildClaimPattern(terms));

  expect(claims.map(({start, end}) => text.slice(start, end))).toEqual(
    expectedMatches,
  );
});
