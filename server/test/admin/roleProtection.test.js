import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, it} from 'node:test';
import {PROTECTED_ROUTES} from '../support/adminRoutes.js';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const TRANSLATOR_ROUTES = [
  'get /admin/',
  'get /admin/account',
  'post /admin/account',
  ...['newsletters', 'testimonials', 'events', 'advice'].flatMap(slug => [
    `get /admin/${slug}`,
    `post /admin/${slug}/preview`,
    `post /admin/${slug}/source`,
    `get /admin/${slug}/:id`,
    `post /admin/${slug}/:id`,
    `get /admin/${slug}/:id/history`,
  ]),
];

const EXPECTATIONS_BY_ROLE = {
  administrator: () => true,
  editor: route => !/\/(team|claim-terms)/.test(route),
  translator: route =>
    TRANSLATOR_ROUTES.includes(route) || route.includes('/:id/xliff/'),
};

const describeRoute = ({method, path}) => `${method} ${path}`;

for (const [role, isExpectedRoute] of Object.entries(EXPECTATIONS_BY_ROLE)) {
  describe(`the ${role} role`, () => {
    const server = setUpTestServer();
    const browser = setUpSignedInBrowser(server, {role, languages: ['de']});

    const listAllowedRoutes = async () => {
      const allowedRoutes = [];
      for (const route of PROTECTED_ROUTES) {
        const sendRequest =
          route.method === 'get' ? browser.openPage : browser.submitForm;
        const {status} = await sendRequest(
          route.path.replace(':id', randomUUID()),
        );
        if (status !== 403) {
          allowedRoutes.push(describeRoute(route));
        }
      }
      return allowedRoutes;
    };

    it('is allowed its own routes, and denied every other', async () => {
      assert.deepEqual(
        await listAllowedRoutes(),
        PROTECTED_ROUTES.map(describeRoute).filter(isExpectedRoute),
      );
    });
  });
}
