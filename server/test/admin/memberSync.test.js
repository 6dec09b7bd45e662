import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import times from 'lodash-es/times.js';
import {getText, setUpSignedInBrowser} from '../support/backOffice.js';
import {countRows} from '../support/database.js';
import {createProfile} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

const HEADER = 'member_id,verified_subdomain,display_name,referral_url';

describe('a member import', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);

  /** Each of `rows` is "<member ID>,<subdomain>". */
  const importRows = (rows, fields) =>
    browser.uploadFile('/admin/members/import', {
      content: [
        HEADER,
        ...rows.map(row => `${row},Anna,https://a.example`),
      ].join('\n'),
      fields,
    });

  const buildRows = rowCount => times(rowCount, index => `AB0${index},`);
  const createProfiles = profileCount =>
    Promise.all(
      times(profileCount, index =>
        createProfile(server, {memberId: `AB0${index}`}),
      ),
    );

  it('removes missing members up to 10%', async () => {
    await createProfiles(10);

    await importRows(buildRows(9), {removesMissing: 'on'});

    await server.client.get('/profiles/AB09').expect(404);
  });

  it('stops at more than 10%, however many members it adds', async () => {
    await createProfiles(10);
    const newRows = times(20, index => `NEW${index},`);

    const page = await importRows([...buildRows(8), ...newRows], {
      removesMissing: 'on',
    });

    assert.match(getText(page, '.banner'), /lacks 2 of the 10 members/);
    assert.equal(await countRows(server, 'profiles'), 10);
  });

  it('removes more than 10% when forced', async () => {
    await createProfiles(10);

    await importRows(buildRows(2), {removesMissing: 'on', isForced: 'on'});

    assert.equal(await countRows(server, 'profiles'), 2);
  });

  it('names both rows of a shared subdomain', async () => {
    const page = await importRows(['AB01,garden', 'AB02,', 'AB03,Garden']);

    assert.equal(
      getText(page, 'tbody'),
      'Row 4 verified_subdomain garden Row 2 has the same subdomain.',
    );
  });

  it('names a stored member who holds the subdomain', async () => {
    await createProfile(server, {
      memberId: 'OLD1',
      verifiedSubdomain: 'garden',
    });

    const page = await importRows(['AB01,garden']);

    assert.match(getText(page, 'tbody'), /^Row 2 .*Member OLD1/);
  });

  it('reassigns the subdomain of a member whom it removes', async () => {
    await createProfile(server, {
      memberId: 'OLD1',
      verifiedSubdomain: 'garden',
    });

    await importRows(['AB01,garden'], {removesMissing: 'on', isForced: 'on'});

    const {body} = await server.client.get('/profiles/AB01');
    assert.equal(body.verifiedSubdomain, 'garden');
  });

  it('lets two members swap their subdomains', async () => {
    await createProfile(server, {
      memberId: 'AB01',
      verifiedSubdomain: 'garden',
    });
    await createProfile(server, {
      memberId: 'AB02',
      verifiedSubdomain: 'meadow',
    });

    await importRows(['AB01,meadow', 'AB02,garden']);

    const {body} = await server.client.get('/profiles/AB01');
    assert.equal(body.verifiedSubdomain, 'meadow');
  });
});
