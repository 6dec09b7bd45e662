import assert from 'node:assert/strict';
import {beforeEach, describe, it} from 'node:test';
import {createApp} from '../../src/createApp.js';
import {createApiClient} from '../support/apiClient.js';
import {setUpSignedInBrowser} from '../support/backOffice.js';
import {
  createMedia,
  createNewsletter,
  createProfile,
} from '../support/factories.js';
import {fetchFieldValues, fetchItems} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const LIST_URL = '/newsletters?lang=en';

describe('two instances on one database', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const otherServer = {};

  beforeEach(() => {
    otherServer.client = createApiClient(createApp(server));
  });

  it('show a withdrawal at once on the instance that stored it', async () => {
    const {id} = await createNewsletter(server);
    await fetchItems(server, LIST_URL);

    await browser.submitForm(`/admin/newsletters/${id}/unpublish`);

    assert.deepEqual(await fetchItems(server, LIST_URL), []);
  });

  it('show a withdrawal on the other instance within 5 seconds', async () => {
    const {id} = await createNewsletter(server);
    const [version] = await fetchItems(otherServer, LIST_URL);
    await otherServer.client.get(`/newsletters/${version.id}`).expect(200);

    await browser.submitForm(`/admin/newsletters/${id}/unpublish`);
    server.clock.advanceTime(5000);

    assert.equal(
      (await otherServer.client.get(`/newsletters/${version.id}`)).status,
      404,
    );
  });

  it('show a publication on the other instance within 5 seconds', async () => {
    await fetchItems(otherServer, LIST_URL);

    await createNewsletter(server, {title: 'Harvest'});
    server.clock.advanceTime(5000);

    assert.deepEqual(await fetchFieldValues(otherServer, LIST_URL, 'title'), [
      'Harvest',
    ]);
  });

  it('show a changed profile at once', async () => {
    await createProfile(server, {memberId: 'AB1234', displayName: 'Anna Berg'});
    await otherServer.client.get('/profiles/AB1234');

    await createProfile(server, {memberId: 'AB1234', displayName: 'Anna Lind'});

    assert.equal(
      (await otherServer.client.get('/profiles/AB1234')).body.displayName,
      'Anna Lind',
    );
  });

  it("share an editor's session", async () => {
    const response = await otherServer.client
      .get('/admin/account')
      .set('Cookie', browser.cookie);

    assert.equal(response.status, 200);
  });

  it('share media', async () => {
    const media = await createMedia(server);

    assert.equal((await otherServer.client.get(media.path)).status, 200);
  });
});
