import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {findClaims} from '../../src/text/claims.js';
import {readCases} from '../support/readCases.js';

const CLAIM_CASES = readCases('claimCases.json');

describe('findClaims', () => {
  for (const {description, terms, text, expectedMatches} of CLAIM_CASES) {
    it(description, () => {
      const claims = findClaims(text, terms);

      assert.deepEqual(
        claims.map(({start, end}) => text.slice(start, end)),
        expectedMatches,
      );
    });
  }

  it('names the term that matched', () => {
    const [claim] = findClaims('Good for diabetics', ['cure', 'diabet*']);

    assert.equal(claim.term, 'diabet*');
  });

  it('quotes the sentence around a match', () => {
    const text = 'We met at six. The tea cured her nights. Then we left.';

    const [claim] = findClaims(text, ['cured']);

    assert.deepEqual(claim.sentence, {
      before: 'The tea ',
      match: 'cured',
      after: ' her nights.',
    });
  });

  it('quotes at most 200 characters before a match', () => {
    const [claim] = findClaims(`${'tea '.repeat(100)}cured`, ['cured']);

    assert.equal(claim.sentence.before.length, 200);
  });
});
