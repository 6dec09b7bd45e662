import {appendFile, utimes, writeFile} from 'node:fs/promises';
import {buildSampleFile, expect, PHOTO_FILE, test} from './fixtures.mjs';

test.describe('a stalled upload', () => {
  test.beforeEach(async ({backOffice}) => {
    await backOffice.page.clock.install();
    await backOffice.openPage('media');
    await backOffice.page.route('/admin/media', () => {});
    await backOffice.getField('Upload files').setInputFiles(PHOTO_FILE);
    await backOffice.page.getByText('Uploading meadow.jpg').waitFor();
  });

  test('is reported after 20 seconds', async ({backOffice}) => {
    await backOffice.page.clock.fastForward(20_000);

    await expect(backOffice.page.getByText('has stalled')).toBeVisible();
  });

  test('can be cancelled and repeated', async ({backOffice}) => {
    await backOffice.pressButton('Cancel upload');
    await expect(backOffice.alert).toContainText(
      'meadow.jpg: The upload was cancelled.',
    );

    await backOffice.page.unroute('/admin/media');
    await backOffice.getField('Upload files').setInputFiles(PHOTO_FILE);

    await expect(
      backOffice.page.getByRole('link', {name: 'meadow.jpg'}),
    ).toBeVisible();
  });
});

test('a rejected file is named while the others are uploaded', async ({
  backOffice,
}) => {
  await backOffice.openPage('media');

  await backOffice
    .getField('Upload files')
    .setInputFiles([buildSampleFile('vp9.mp4'), PHOTO_FILE]);

  await expect(backOffice.alert).toContainText(
    'vp9.mp4: Many phones cannot play',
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

test.describe('an imported member', () => {
  test.beforeEach(async ({backOffice}) => {
    await backOffice.openPage('members/import');
    await backOffice.importMembers(
      'Member ID;Display name;Referral URL',
      '004711;Zoë Berg;https://example.com/r/004711',
    );
    await backOffice.toast.filter({hasText: '1 added'}).waitFor();
  });

  test('has a public profile', async ({request}) => {
    await expect(await request.get('/profiles/004711')).toBeOK();
  });

  test('has no profile after removal', async ({backOffice, request}) => {
    await backOffice.followLink('Remove Zoë Berg');
    await backOffice.pressButton('Remove');

    await expect(backOffice.toast).toHaveText('The member was removed');
    await expect(await request.get('/profiles/004711')).not.toBeOK();
  });
});

test('a member file that changed after it was chosen is named as the cause', async ({
  backOffice,
}, testInfo) => {
  const filePath = testInfo.outputPath('members.csv');
  await writeFile(filePath, 'member_id,display_name,referral_url');
  await utimes(filePath, 1000, 1000);
  await backOffice.openPage('members/import');
  const fileInput = backOffice.getField('CSV file');
  await fileInput.setInputFiles(filePath);
  // Chromium takes its snapshot of a file when a script first reads the size.
  await fileInput.evaluate(input => input.files[0].size);
  await appendFile(filePath, '\nAB01,Anna,https://a.example');

  await backOffice.pressButton('Import');

  await expect(backOffice.alert).toContainText('after you chose it');
});
