import {readFile} from 'node:fs/promises';
import {buildImage} from '../../server/test/support/factories.js';
import {buildBox} from '../../server/test/support/mp4.js';
import {expect, HEIC_FILE, PHOTO_FILE, test} from './fixtures.mjs';

const LOCATION = '+50.0875+014.4213/';

const FILES_WITH_LOCATION = [
  {
    name: 'phone.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildImage()
      .withExif({IFD3: {GPSLatitude: '50/1 5/1 0/1', GPSMapDatum: LOCATION}})
      .jpeg()
      .toBuffer(),
  },
  {
    name: 'phone.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.concat([
      await readFile('dev/seed/media/video-linden-bloom.mp4'),
      buildBox('udta', buildBox('©xyz', LOCATION)),
    ]),
  },
];

for (const file of FILES_WITH_LOCATION) {
  test(`${file.name} is served without its location`, async ({
    backOffice,
    request,
  }) => {
    await backOffice.openPage('media');

    await backOffice.getField('Upload files').setInputFiles(file);
    await backOffice.followLink(file.name);

    const response = await request.get(
      await backOffice.page.locator('code').textContent(),
      {failOnStatusCode: true},
    );
    expect(file.buffer.includes(LOCATION)).toBe(true);
    expect((await response.body()).includes(LOCATION)).toBe(false);
  });
}

test('a refused file is named while the others are uploaded', async ({
  backOffice,
}) => {
  await backOffice.openPage('media');

  await backOffice
    .getField('Upload files')
    .setInputFiles([HEIC_FILE, PHOTO_FILE]);

  await expect(backOffice.alert).toContainText(
    'IMG_0042.heic: HEIC photos are not supported',
  );
  await expect(
    backOffice.page.getByRole('link', {name: PHOTO_FILE.name}),
  ).toBeVisible();
});

test('the media picker searches by file name', async ({backOffice}) => {
  await backOffice.openPage('products/new');
  await backOffice.pressButton('Choose image');

  await backOffice.fillFields({'Search file names': 'honey'});
  await backOffice.page.keyboard.press('Enter');

  await expect(backOffice.dialog.getByRole('listitem')).toHaveText([
    /product-linden-honey/,
  ]);
});

test('an imported member has a public profile until removal', async ({
  backOffice,
  request,
}) => {
  await backOffice.openPage('members/import');
  await backOffice.importMembers(
    'Member ID;Display name;Referral URL',
    '004711;Zoë Berg;https://example.com/r/004711',
  );
  await expect(backOffice.toast).toContainText('1 added');
  await expect(await request.get('/profiles/004711')).toBeOK();

  await backOffice.followLink('Remove Zoë Berg');
  await backOffice.pressButton('Remove');

  await expect(backOffice.toast).toHaveText('The member was removed');
  await expect(await request.get('/profiles/004711')).not.toBeOK();
});
