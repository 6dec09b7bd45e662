import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {getText, listTexts} from '../support/backOffice.js';
import {createProfile} from '../support/factories.js';
import {openPublicPage, PUBLISH_BY_PAGE_NAME} from '../support/publicPages.js';
import {setUpTestServer} from '../support/testServer.js';

for (const [pageName, publishItem] of Object.entries(PUBLISH_BY_PAGE_NAME)) {
  describe(`a shared ${pageName} page`, () => {
    const server = setUpTestServer({PROFILE_RATE_LIMIT_PER_MINUTE: '2'});
    let path;
    const openPage = query => openPublicPage(server, `${path}?${query}`);

    beforeEach(async () => {
      await createProfile(server, {
        memberId: 'TL48201',
        displayName: 'Clara <b>Novak</b>',
        referralUrl: 'https://shop.example/r?id=TL48201&via=app',
      });
      ({path} = await publishItem(server, {
        versions: [
          {lang: 'en', title: 'Harvest'},
          {lang: 'de', title: 'Ernte'},
          {lang: 'fr', title: 'Récolte', isReady: false},
        ],
      }));
    });

    it("shows the member's name as text", async () => {
      const page = await openPage('member=tl48201');

      assert.equal(getText(page, '.member-panel h2'), 'Clara <b>Novak</b>');
    });

    it("links to the member's shop", async () => {
      const {$} = await openPage('member=TL48201');

      assert.equal(
        $('a:contains("Visit my shop")').attr('href'),
        'https://shop.example/r?id=TL48201&via=app',
      );
    });

    it("ignores a messenger's parameters", async () => {
      const {$} = await openPage('fbclid=a/b&member=TL48201&utm_source=[x]');

      assert.equal($('.member-panel').length, 1);
    });

    for (const query of [
      '',
      'member=',
      'member=TL00000',
      'member=a%00@b',
      'member=TL48201&member=TL48202',
    ]) {
      it(`opens without a member for "${query}"`, async () => {
        const page = await openPage(query);

        assert.equal(getText(page, 'h1'), 'Harvest');
        assert.equal(page.$('.member-panel').length, 0);
      });
    }

    it('opens without the member past the profile rate limit', async () => {
      await server.client.get('/profiles/TL00001');
      await server.client.get('/profiles/TL00002');

      const page = await openPage('member=TL48201');

      assert.equal(getText(page, 'h1'), 'Harvest');
      assert.equal(page.$('.member-panel').length, 0);
    });

    it('counts a lookup toward the profile rate limit', async () => {
      await openPage('member=TL00001');
      await openPage('member=TL00002');

      assert.equal((await server.client.get('/profiles/TL48201')).status, 429);
    });

    it('keeps the member in the URL of its link preview', async () => {
      const {$} = await openPage('member=TL48201');

      assert.match($('[property="og:url"]').attr('content'), /member=TL48201/);
    });

    it('offers the other languages that are ready', async () => {
      assert.deepEqual(listTexts(await openPage(''), 'nav a'), ['Deutsch']);
    });

    it('keeps the member in another language', async () => {
      const {$} = await openPage('member=TL48201');

      const page = await openPublicPage(server, $('nav a').attr('href'));

      assert.match(getText(page, '.member-panel'), /^Geteilt von Clara/);
    });

    it("has the health disclaimer in the content's language", async () => {
      const page = await openPublicPage(server, path, {
        'Accept-Language': 'fi',
      });

      assert.match(getText(page, 'footer'), /Tilia is not a medical device/);
    });

    it('sets no cookie', async () => {
      const page = await openPage('member=TL48201');

      assert.equal(page.get('Set-Cookie'), undefined);
    });
  });
}
