import {buildImage} from '../../server/test/support/factories.js';
import {PHOTO_FILE} from './fixtures.mjs';
import {expect, test} from './richTextFixtures.mjs';

const PNG = await buildImage({width: 80, height: 45}).png().toBuffer();

test('a photo takes a caption with the keyboard', async ({
  editor,
  backOffice,
}) => {
  await backOffice.chooseInPicker('Insert image', 'cover-herbarium');

  await editor.typeKeys(
    '{ArrowUp}',
    '{Tab}',
    '{Tab}',
    '{Tab}',
    'Pressed [linden]\nDew',
  );

  await expect(editor.markdown).toHaveValue(
    /^!\[Pressed \\\[linden\\\]\]\(\/media\/\S+\)\n\nDew$/,
  );
});

test('Replace keeps the caption of a photo', async ({editor, backOffice}) => {
  await backOffice.chooseInPicker('Insert image', 'cover-herbarium');
  await editor.text.getByLabel('Caption').fill('Dusk');
  const previousMarkdown = await editor.markdown.inputValue();

  await editor.text.getByAltText('Photo').click();
  await editor.text.getByRole('button', {name: 'Replace'}).click();
  await backOffice.dialog
    .getByRole('button', {name: 'cover-moon-lake'})
    .click();

  await expect(editor.markdown).not.toHaveValue(previousMarkdown);
  await expect(editor.markdown).toHaveValue(/^!\[Dusk\]\(\S+\)$/);
});

test('Remove deletes a video', async ({editor, backOffice}) => {
  await editor.typeKeys('Dew');
  await backOffice.chooseInPicker('Insert video', '.mp4');

  await editor.text.locator('video').click();
  await editor.text.getByRole('button', {name: 'Remove'}).click();

  await expect(editor.markdown).toHaveValue('Dew');
});

for (const [description, addPhoto] of [
  ['a pasted image file', editor => editor.pastePng(PNG)],
  ['a dropped image file', editor => editor.dropFile(PHOTO_FILE)],
  [
    'an image that is embedded in pasted HTML',
    editor =>
      editor.pasteHtml(
        `<p><img src="data:image/png;base64,${PNG.toString('base64')}"></p>`,
      ),
  ],
]) {
  test(`${description} is uploaded`, async ({editor}) => {
    await editor.typeKeys('Dew');

    await addPhoto(editor);

    await expect(editor.markdown).toHaveValue(
      /^Dew\n\n!\[\]\(\/media\/\S+\)$/,
      {timeout: 20_000},
    );
  });
}

test.describe('a rejected file', () => {
  test.beforeEach(async ({editor, backOffice}) => {
    await editor.dropFile({
      name: 'prices.pdf',
      mimeType: 'application/pdf',
      buffer: Buffer.from('%PDF-1.7'),
    });
    await backOffice.alert.waitFor();
  });

  test('is named in the error', async ({backOffice}) => {
    await expect(backOffice.alert).toContainText('prices.pdf');
  });

  test('leaves no placeholder', async ({editor}) => {
    await expect(editor.text.getByText('Uploading…')).toHaveCount(0);
  });
});

test('saving waits for a photo that is still uploading', async ({
  editor,
  backOffice,
}) => {
  await backOffice.page.route('/admin/media', () => {});
  await editor.dropFile(PHOTO_FILE);

  await backOffice.pressButton('Save draft');

  await expect(backOffice.alert).toContainText('still uploading');
});
