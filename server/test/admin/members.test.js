import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {withProfileLock} from '../../src/resources/profiles/editingRepository.js';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {createProfile} from '../support/factories.js';
import {setUpTestServer} from '../support/testServer.js';

const HEADER = 'member_id,display_name,referral_url';

describe('members', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const importLines = (...lines) =>
    browser.uploadFile('/admin/members/import', {content: lines.join('\n')});
  const fetchProfile = async memberId =>
    (await server.client.get(`/profiles/${memberId}`)).body;
  const listNames = async (query = '') =>
    listTexts(
      await browser.openPage(`/admin/members?${query}`),
      '.summary-title',
    );

  it('can be imported from the filled-in template', async () => {
    const template = await browser.openPage('/admin/members/template.csv');

    await importLines(
      `${template.text}AB1234,Anna Berg,https://shop.example/r,https://shop.example/a.jpg,garden`,
    );

    assert.deepEqual(await fetchProfile('AB1234'), {
      memberId: 'AB1234',
      displayName: 'Anna Berg',
      referralUrl: 'https://shop.example/r',
      photoUrl: 'https://shop.example/a.jpg',
      verifiedSubdomain: 'garden',
    });
  });

  it('are counted as added, updated or unchanged', async () => {
    await importLines(
      HEADER,
      'AB01,Anna,https://a.example',
      'AB02,Ben,https://a.example',
    );
    await importLines(
      HEADER,
      'AB01,Anna,https://a.example',
      'AB02,Benno,https://a.example',
      'AB03,Cleo,https://a.example',
    );

    const page = await browser.openPage('/admin/members');

    assert.equal(
      getText(page, '.toast'),
      'Imported 3 members: 1 added, 1 updated, 1 unchanged',
    );
  });

  it('stay when the file does not list them', async () => {
    await createProfile(server, {memberId: 'AB01', displayName: 'Anna'});

    await importLines(HEADER, 'AB02,Ben,https://a.example');

    assert.deepEqual(await listNames(), ['Anna', 'Ben']);
  });

  it('keep the values of columns that the file lacks', async () => {
    await createProfile(server, {
      memberId: 'AB01',
      photoUrl: 'https://a.example/a.jpg',
      verifiedSubdomain: 'garden',
    });

    await importLines(HEADER, 'AB01,Anna Lind,https://a.example');

    const {photoUrl, verifiedSubdomain} = await fetchProfile('AB01');
    assert.equal(photoUrl, 'https://a.example/a.jpg');
    assert.equal(verifiedSubdomain, 'garden');
  });

  it('lose a value whose cell is empty', async () => {
    await createProfile(server, {
      memberId: 'AB01',
      verifiedSubdomain: 'garden',
    });

    await importLines(
      `${HEADER},verified_subdomain`,
      'AB01,Anna,https://a.example,',
    );

    assert.equal((await fetchProfile('AB01')).verifiedSubdomain, null);
  });

  it('are all left out when a late row is invalid', async () => {
    const validLines = Array.from(
      {length: 1200},
      (value, index) => `AB${1000 + index},Anna,https://a.example`,
    );

    const page = await importLines(
      HEADER,
      ...validLines,
      'AB1000,Ben,https://a.example',
    );

    assert.match(
      getText(page, 'tbody'),
      /^Row 1202 member_id AB1000 Row 2 has the same member ID/,
    );
    assert.deepEqual(await listNames(), []);
  });

  it('cannot be imported while another import runs', async () => {
    const page = await withProfileLock(server.pool, () =>
      importLines(HEADER, 'AB01,Anna,https://a.example'),
    );

    assert.match(getText(page, 'main'), /A member import is running/);
  });

  for (const query of [
    'dvorak',
    'tl-482',
    'tl 48201',
    '#TL-48201',
    '＃ＴＬ４８２０１',
  ]) {
    it(`are found by "${query}"`, async () => {
      await createProfile(server, {
        memberId: 'TL48201',
        displayName: 'Eva Dvořáková',
      });
      await createProfile(server, {memberId: 'TL73055', displayName: 'Ben'});

      assert.deepEqual(await listNames(`q=${encodeURIComponent(query)}`), [
        'Eva Dvořáková',
      ]);
    });
  }

  it('have no public profile after removal', async () => {
    await createProfile(server, {memberId: 'AB01'});

    await browser.submitForm('/admin/members/AB01/delete');

    assert.equal((await fetchProfile('AB01')).code, 'profile_not_found');
  });
});
