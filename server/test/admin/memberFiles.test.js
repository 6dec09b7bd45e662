import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  getText,
  listTexts,
  setUpSignedInBrowser,
} from '../support/backOffice.js';
import {setUpTestServer} from '../support/testServer.js';

const HEADER = 'member_id,display_name,referral_url';
const ROW = '001234,Zoë Dvořák,https://a.example/r';
const CANONICAL_FILE = `${HEADER}\n${ROW}\n`;

const EQUIVALENT_FILES = {
  commas: CANONICAL_FILE,
  semicolons: CANONICAL_FILE.replaceAll(',', ';'),
  tabs: CANONICAL_FILE.replaceAll(',', '\t'),
  'tabs around an empty cell': `note,${HEADER}\n,${ROW}`.replaceAll(',', '\t'),
  'a byte order mark': `\uFEFF${CANONICAL_FILE}`,
  'a byte order mark before a quote': `\uFEFF${CANONICAL_FILE.replace(/[^,\n]+/g, '"$&"')}`,
  'CRLF line ends': CANONICAL_FILE.replaceAll('\n', '\r\n'),
  'CR line ends': CANONICAL_FILE.replaceAll('\n', '\r'),
  'quoted cells': CANONICAL_FILE.replace(/[^,\n]+/g, '"$&"'),
  'spaces around quoted cells': CANONICAL_FILE.replace(/[^,\n]+/g, ' "$&" '),
  'spaces around cells': CANONICAL_FILE.replaceAll(',', ' , '),
  'another header case and spacing': `Member ID,DISPLAY-NAME,referralUrl\n${ROW}`,
  'another column order':
    'referral_url,member_id,display_name\nhttps://a.example/r,001234,Zoë Dvořák',
  'extra columns': `note,${HEADER},rank\n"one,\ntwo",${ROW},Gold`,
  'empty rows': `\n${HEADER}\n\n,,\n${ROW}\n , ,\n`,
  'a title above the header': `Členové, June 2027\n\n${CANONICAL_FILE.replaceAll(',', ';')}`,
  'decomposed accents': CANONICAL_FILE.normalize('NFD'),
};

const UNREADABLE_FILES = [
  [
    'in Windows-1252',
    Buffer.from(`${HEADER}\nAB01,Zoë,https://a.example`, 'latin1'),
    /Row 2 display_name .*Save As > “CSV UTF-8”/,
  ],
  [
    'in UTF-16',
    Buffer.from(`\uFEFF${CANONICAL_FILE}`, 'utf16le'),
    /not a CSV file in UTF-8/,
  ],
  [
    'with a NUL byte in a name',
    `${HEADER}\nAB01,An\0na,https://a.example`,
    /Row 2 display_name .*control characters/,
  ],
  [
    'that stops being UTF-8 late',
    Buffer.concat([
      Buffer.from(CANONICAL_FILE + `${ROW}\n`.repeat(5000)),
      Buffer.of(0xeb),
    ]),
    /Row 5003 member_id .*not in UTF-8/,
  ],
  ['that is empty', '', /no header/],
  ['without a header', ROW, /no header/],
  ['without members', HEADER, /no members/],
  [
    'without a required column',
    'member_id,display_name\nAB01,Anna',
    /Row 1 referral_url The header lacks/,
  ],
  [
    'with a repeated column',
    `${HEADER},Member ID\n${ROW},AB01`,
    /member_id The header has this column more than once/,
  ],
  [
    'with an unclosed quotation mark',
    `${CANONICAL_FILE}AB01,"Anna,https://a.example\n${ROW}`,
    /Row 3 .*quotation mark/,
  ],
  [
    'with an unquoted comma',
    `${HEADER}\nAB01,Berg, Anna,https://a.example`,
    /Row 2 This row has 4 cells/,
  ],
  [
    'with a row over 64 KB',
    CANONICAL_FILE + ','.repeat(200_000),
    /limit of 64 KB/,
  ],
];

describe('a member file', () => {
  const server = setUpTestServer();
  const browser = setUpSignedInBrowser(server);
  const importFile = (content, fields) =>
    browser.uploadFile('/admin/members/import', {content, fields});
  const fetchProfile = async memberId =>
    (await server.client.get(`/profiles/${memberId}`).expect(200)).body;
  const importSubdomain = subdomain =>
    importFile(`${HEADER},verified_subdomain\n${ROW},${subdomain}`, {
      businessDomain: 'tilia.example',
    });

  for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
    it(`imports with ${description}`, async () => {
      await importFile(content);

      const {displayName, referralUrl} = await fetchProfile('001234');
      assert.equal(displayName, 'Zoë Dvořák');
      assert.equal(referralUrl, 'https://a.example/r');
    });
  }

  for (const [description, content, expectedMessage] of UNREADABLE_FILES) {
    it(`${description} gets a message that names the cause`, async () => {
      const page = await importFile(content);

      assert.match(getText(page, '.banner, tbody'), expectedMessage);
    });
  }

  for (const memberId of [
    'tl 48201',
    '#TL-48201',
    'ＴＬ４８２０１',
    '\u200ETL48201\u200B',
  ]) {
    it(`can spell a member ID as "${memberId}"`, async () => {
      await importFile(`${HEADER}\n${memberId},Anna,https://a.example`);

      assert.equal((await fetchProfile('TL48201')).memberId, 'TL48201');
    });
  }

  for (const subdomain of [
    'Garden ',
    'garden.tilia.example',
    'https://garden.tilia.example/shop?x=1',
  ]) {
    it(`can spell a subdomain as "${subdomain}"`, async () => {
      await importSubdomain(subdomain);

      assert.equal((await fetchProfile('001234')).verifiedSubdomain, 'garden');
    });
  }

  for (const subdomain of ['my_garden', 'https://garden.other.example']) {
    it(`cannot have the subdomain "${subdomain}"`, async () => {
      const page = await importSubdomain(subdomain);

      assert.match(getText(page, 'tbody'), /^Row 2 verified_subdomain/);
    });
  }

  it('has its errors reported by spreadsheet row', async () => {
    const page = await importFile(
      [
        'Members',
        '',
        HEADER,
        '123,"Anna\nBerg",https://a.example',
        '',
        'AB02,,ftp://a.example',
      ].join('\r\n'),
    );

    assert.deepEqual(listTexts(page, 'td:nth-child(1)'), [
      'Row 4',
      'Row 6',
      'Row 6',
    ]);
  });

  it('has its errors reported by column', async () => {
    const page = await importFile(
      `${HEADER}\n123,Anna,https://a.example\nAB02,,ftp://a.example`,
    );

    assert.deepEqual(listTexts(page, 'td:nth-child(2)'), [
      'member_id',
      'display_name',
      'referral_url',
    ]);
  });
});
