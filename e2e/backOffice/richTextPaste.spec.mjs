import {readSample} from '../../server/test/support/mediaSamples.js';
import {PASTE_CASES} from './pasteCases.mjs';
import {expect, test} from './richTextFixtures.mjs';

for (const name of ['paste-google-docs.html', 'paste-word.html']) {
  test(`${name} is published with its structure`, async ({
    editor,
    backOffice,
    request,
  }) => {
    await editor.pasteHtml(readSample(name).toString());
    await backOffice.publishItem();

    const {items} = await (await request.get('/newsletters?lang=en')).json();
    const article = await (
      await request.get(`/newsletters/${items[0].id}`)
    ).json();
    expect(article.bodyMarkdown).toBe(
      '## Autumn teas\n\n**Three** blends are _back_. See the [range](https://shop.example.com/teas).\n\n- Linden\n- Lemon balm',
    );
  });
}

test('the editor is told that an image from Word needs uploading', async ({
  editor,
}) => {
  await editor.pasteHtml(readSample('paste-word.html').toString());

  await expect(editor.notice).toContainText(
    'A picture could not be pasted. Save it as a file, then upload',
  );
});

for (const [description, [html, expectedMarkdown]] of Object.entries(
  PASTE_CASES,
)) {
  test(`pastes ${description}`, async ({editor}) => {
    await editor.pasteHtml(html);

    await expect(editor.markdown).toHaveValue(expectedMarkdown);
  });
}

test('pastes what the browser copied from a styled page', async ({
  editor,
  backOffice,
}) => {
  const page = await backOffice.page.context().newPage();
  await page.setContent(`
    <style>body {color: teal; font: 20px serif} .name {font-weight: 600}</style>
    <h1>Teas</h1>
    <p>Try <span class="name">linden</span> from our <a href="https://example.com/teas">shop</a> today.</p>
    <ul><li>Code <code>TEA10</code></li><li>Free honey</li></ul>
    <pre>Linden Street 4\nPrague</pre>`);
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+c');

  await editor.text.press('ControlOrMeta+v');

  await expect(editor.markdown).toHaveValue(
    '## Teas\n\nTry **linden** from our [shop](https://example.com/teas) today.\n\n- Code TEA10\n- Free honey\n\nLinden Street 4\nPrague',
  );
});

test('paragraphs that are pasted into a cell stay in it', async ({
  editor,
  backOffice,
}) => {
  await backOffice.pressButton('Insert table');

  await editor.pasteHtml('<p>Linden</p><p>tea</p>');

  await expect(editor.text.locator('td').first()).toHaveText('Linden tea');
});

test('a photo keeps its caption when it is cut and pasted', async ({
  editor,
  backOffice,
}) => {
  await editor.typeKeys('Dew');
  await backOffice.chooseInPicker('Insert image', 'cover-herbarium');
  await editor.text.getByLabel('Caption').fill('Dusk');

  await editor.typeKeys('\n', '{ControlOrMeta+a}', '{ControlOrMeta+x}');
  await expect(editor.markdown).toHaveValue('');
  await editor.typeKeys('{ControlOrMeta+v}');

  await expect(editor.markdown).toHaveValue(
    /^Dew\n\n!\[Dusk\]\(\/media\/\S+\)$/,
  );
});
