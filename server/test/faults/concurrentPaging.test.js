import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {createNewsletter} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

// Few distinct days, so that publication times collide.
const publicationTimes = fc.array(
  fc.integer({min: 1, max: 4}).map(day => new Date(`2027-06-0${day}`)),
  {minLength: 3, maxLength: 8},
);

describe('paging while editors publish', () => {
  const server = setUpTestServer();

  const resetContent = async () => {
    await server.pool.query('DELETE FROM content_items');
    server.clock.advanceTime(60_000);
  };

  /** Reads every page, and publishes at one of `laterTimes` after each. */
  const readAllIds = async (limit, laterTimes) => {
    const ids = [];
    const pendingTimes = [...laterTimes];
    let url = `/newsletters?lang=en&limit=${limit}`;
    while (url) {
      const {body} = await server.client.get(url);
      ids.push(...body.items.map(item => item.id));
      url =
        body.nextCursor &&
        `/newsletters?lang=en&limit=${limit}&cursor=${body.nextCursor}`;
      if (pendingTimes.length > 0) {
        await createNewsletter(server, {publishedAt: pendingTimes.pop()});
      }
    }
    return ids;
  };

  it('returns every earlier item exactly once, in order', () =>
    fc.assert(
      fc
        .asyncProperty(
          publicationTimes,
          publicationTimes,
          fc.integer({min: 1, max: 3}),
          async (times, laterTimes, limit) => {
            await Promise.all(
              times.map(publishedAt => createNewsletter(server, {publishedAt})),
            );
            const expectedIds = await fetchFieldValues(
              server,
              '/newsletters?lang=en',
              'id',
            );

            const ids = await readAllIds(limit, laterTimes);

            assert.deepEqual(
              ids.filter(id => expectedIds.includes(id)),
              expectedIds,
            );
          },
        )
        .beforeEach(resetContent),
      {seed: 20270608, numRuns: 15},
    ));
});
