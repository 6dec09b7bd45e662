import {readFileSync} from 'node:fs';
import {createNewsletter} from '../../server/test/support/factories.js';
import {expect, test} from './richTextFixtures.mjs';

const TYPED_TEXT = readFileSync(
  'server/test/samples/typed-text.txt',
  'utf8',
).trim();
const TYPED_LINES = TYPED_TEXT.split('\n');

for (const [description, enterText] of [
  ['typed', editor => editor.typeKeys(TYPED_TEXT)],
  ['pasted', editor => editor.pasteText(TYPED_TEXT)],
]) {
  test(`${description} text reaches the app's reader character for character`, async ({
    editor,
    backOffice,
    app,
  }) => {
    await enterText(editor);
    await expect(backOffice.preview.locator('hr ~ p:not(:has(*))')).toHaveText(
      TYPED_LINES,
    );
    await backOffice.publishItem();

    await app.launch();
    await app.pressRow('Autumn');

    for (const line of TYPED_LINES) {
      await expect(app.getText(line)).toHaveJSProperty('innerHTML', line);
    }
    await expect(app.page.getByRole('link')).toHaveCount(0);
  });
}

test.describe('the toolbar', () => {
  for (const [button, expectedMarkdown] of [
    ['Heading', '## Tea\n\n## Honey'],
    ['Bold', '**Tea**\n\n**Honey**'],
    ['Italic', '_Tea_\n\n_Honey_'],
    ['Bulleted list', '- Tea\n- Honey'],
    ['Numbered list', '1. Tea\n2. Honey'],
    ['Quote', '> Tea\n> \n> Honey'],
  ]) {
    test(`turns ${button} on and off`, async ({editor, backOffice}) => {
      await editor.typeKeys('Tea\nHoney', '{ControlOrMeta+a}');

      await backOffice.pressButton(button);
      await expect(editor.markdown).toHaveValue(expectedMarkdown);

      await backOffice.pressButton(button);
      await expect(editor.markdown).toHaveValue('Tea\n\nHoney');
    });
  }

  test('is operated with the keyboard', async ({editor}) => {
    await editor.typeKeys('{Alt+F10}', '{ArrowRight}', '{Enter}', 'Tea');

    await expect(editor.markdown).toHaveValue('**Tea**');
  });

  test('inserts a divider, and writing goes on below it', async ({
    editor,
    backOffice,
  }) => {
    await editor.typeKeys('Dusk');

    await backOffice.pressButton('Divider');
    await editor.typeKeys('Dawn');

    await expect(editor.markdown).toHaveValue('Dusk\n\n---\n\nDawn');
  });

  test('undoes the last change', async ({editor, backOffice}) => {
    await editor.typeKeys('Tea', '{ControlOrMeta+a}', '{ControlOrMeta+b}');

    await backOffice.pressButton('Undo');

    await expect(editor.markdown).toHaveValue('Tea');
  });
});

test('Tab nests a list item, and Enter on an empty one ends the list', async ({
  editor,
}) => {
  await editor.typeKeys(
    '{ControlOrMeta+Shift+8}',
    'Tea\n',
    '{Tab}',
    'Linden\n\n\nHoney',
  );

  await expect(editor.markdown).toHaveValue('- Tea\n  - Linden\n\nHoney');
});

test.describe('a table', () => {
  test('is filled and left with the keyboard', async ({editor, backOffice}) => {
    await backOffice.pressButton('Insert table');

    await editor.typeKeys('Tea', '{Tab}', 'Price\n4 €\n\nEnd');

    await expect(editor.markdown).toHaveValue(
      '| Tea | Price |  |\n| --- | --- | --- |\n|  | 4 € |  |\n\nEnd',
    );
  });

  test('names the limit when it gets a 13th column', async ({
    editor,
    backOffice,
  }) => {
    await editor.pasteHtml(
      `<table><tr>${'<td>a</td>'.repeat(12)}</tr></table>`,
    );
    await editor.text.locator('td').first().click();

    await backOffice.pressButton('Add column');

    await expect(editor.notice).toContainText('limit of 12 columns');
  });
});

test.describe('the link dialog', () => {
  for (const [input, expectedUrl] of [
    ['shop.example.com/teas', 'https://shop.example.com/teas'],
    ['hello@example.com', 'mailto:hello@example.com'],
    ['+49 (0)30 123-456', 'tel:+4930123456'],
  ]) {
    test(`links the selection to ${input}`, async ({editor}) => {
      await editor.typeKeys(
        'Tea',
        '{Shift+Home}',
        '{ControlOrMeta+k}',
        `${input}\n`,
      );

      await expect(editor.markdown).toHaveValue(`[Tea](${expectedUrl})`);
    });
  }

  test('rejects a link that readers could not open', async ({
    editor,
    backOffice,
  }) => {
    await editor.typeKeys('{ControlOrMeta+k}', 'sms:123\n');

    await expect(backOffice.dialog.getByRole('alert')).toContainText(
      'Enter an address',
    );
  });

  test('removes the link under the cursor', async ({editor, backOffice}) => {
    await editor.pasteHtml(
      '<p>See <a href="https://example.com">our <b>teas</b></a></p>',
    );
    await editor.typeKeys('{ArrowLeft}', '{ControlOrMeta+k}');

    await backOffice.pressButton('Remove link');

    await expect(editor.markdown).toHaveValue('See our **teas**');
  });
});

test.describe('a stored body', () => {
  const openBody = async ({server, backOffice, editor}, bodyMarkdown) => {
    const {id} = await createNewsletter(server, {bodyMarkdown});
    backOffice.page.on('dialog', dialog => dialog.accept());
    await backOffice.openPage(`newsletters/${id}`);
    await editor.text.locator('p').first().click();
  };

  test('keeps its bytes when an edit is undone', async ({
    server,
    backOffice,
    editor,
  }) => {
    await openBody({server, backOffice, editor}, '*Tea*\n\n\n* Linden');

    await editor.typeKeys('!', '{ControlOrMeta+z}');

    await expect(editor.markdown).toHaveValue('*Tea*\n\n\n* Linden');
  });

  test('keeps the written numbers of a list through an edit', async ({
    server,
    backOffice,
    editor,
  }) => {
    await openBody({server, backOffice, editor}, '18. September\n2. Oktober');

    await editor.typeKeys('{End}', ': Probe');

    await expect(editor.markdown).toHaveValue(
      '18. September: Probe\n2. Oktober',
    );
  });

  test('keeps the written numbers as text when the list is turned off', async ({
    server,
    backOffice,
    editor,
  }) => {
    await openBody({server, backOffice, editor}, '18. September\n2. Oktober');

    await editor.typeKeys('{ControlOrMeta+a}');
    await backOffice.pressButton('Numbered list');

    await expect(editor.text.locator('> p')).toHaveText([
      '18. September',
      '2. Oktober',
    ]);
  });

  test('renumbers a list that counts from 1', async ({
    server,
    backOffice,
    editor,
  }) => {
    await openBody({server, backOffice, editor}, '1. Boil\n2. Drink');

    await editor.typeKeys('{End}', '\nPour');

    await expect(editor.markdown).toHaveValue('1. Boil\n2. Pour\n3. Drink');
  });
});
