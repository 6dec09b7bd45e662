import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {openPublicPage} from '../support/publicPages.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const APP_STORE_URL = 'https://apps.example/app/id1';
const PLAY_STORE_URL = 'https://play.example/details?id=app.tilia.members';
const FINGERPRINTS = ['AB', 'CD'].map(byte => Array(32).fill(byte).join(':'));

const fetchStoreUrls = async (server, userAgent) => {
  const {$} = await openPublicPage(server, '/articles/1f3c', {
    'User-Agent': userAgent,
  });
  return $('footer a')
    .toArray()
    .map(({attribs}) => attribs.href);
};

describe('a server with the store identifiers', () => {
  const server = setUpTestServer({
    APP_STORE_URL,
    PLAY_STORE_URL,
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
  });

  for (const [userAgent, expected] of [
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X)', [APP_STORE_URL]],
    ['Mozilla/5.0 (Linux; Android 10; K)', [PLAY_STORE_URL]],
    ['Mozilla/5.0 (Windows NT 10.0)', [APP_STORE_URL, PLAY_STORE_URL]],
  ]) {
    it(`offers the app to ${userAgent}`, async () => {
      assert.deepEqual(await fetchStoreUrls(server, userAgent), expected);
    });
  }

  it('lets the iOS app open only articles and invitations', async () => {
    const {body} = await server.client.get(
      '/.well-known/apple-app-site-association',
    );

    assert.deepEqual(body.applinks.details, [
      {
        appIDs: ['ABCDE12345.app.tilia.members'],
        components: [{'/': '/articles/*'}, {'/': '/invitations/*'}],
      },
    ]);
  });

  it("names the Android app's certificates", async () => {
    const {body} = await server.client.get('/.well-known/assetlinks.json');

    assert.deepEqual(body[0].target, {
      namespace: 'android_app',
      package_name: 'app.tilia.members',
      sha256_cert_fingerprints: FINGERPRINTS,
    });
  });
});

describe('a server without the store identifiers', () => {
  const server = setUpTestServer();

  it('does not offer the app', async () => {
    assert.deepEqual(await fetchStoreUrls(server, 'Mozilla/5.0 (iPhone)'), []);
  });

  for (const fileName of ['apple-app-site-association', 'assetlinks.json']) {
    it(`has no ${fileName}`, async () => {
      assertProblem(await server.client.get(`/.well-known/${fileName}`), {
        status: 404,
        code: 'not_found',
      });
    });
  }
});
