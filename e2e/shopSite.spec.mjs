import {readFileSync} from 'node:fs';
import dotenv from 'dotenv';
import {EVENTS, MEMBERS, PRODUCTS} from '../dev/companySite/siteData.mjs';
import {expect, test} from './support/fixtures.mjs';

const configuredPaths = Object.values(
  dotenv.parse(readFileSync('.env.development')),
)
  .filter(value => value.startsWith('http://localhost:4100'))
  .map(url => new URL(url).pathname);

const PATHS_BY_KIND = {
  'configured URL': configuredPaths,
  product: PRODUCTS.map(({slug}) => `/p/${slug}`),
  'referral link': MEMBERS.map(({memberId}) => `/r/${memberId}`),
  'event link': EVENTS.flatMap(({linkPaths}) => linkPaths),
};

for (const [kind, paths] of Object.entries(PATHS_BY_KIND)) {
  test(`the stand-in site has a page for each ${kind}`, async ({request}) => {
    expect(paths).not.toEqual([]);
    for (const path of paths) {
      await expect(await request.get(process.env.E2E_SITE_URL + path)).toBeOK();
    }
  });
}
