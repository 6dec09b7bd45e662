import {createNewsletter} from '../../server/test/support/factories.js';
import {fillTargets} from '../../server/test/support/xliff.js';
import {expect, test} from './richTextFixtures.mjs';
import {
  chooseXliffFiles,
  exportXliffFiles,
  openExportDialog,
} from './xliffSteps.mjs';

test.use({locale: 'fi-FI'});

test('a newsletter goes from English to 24 more languages with one export and one import', async ({
  editor,
  backOffice,
  app,
}) => {
  await editor.pasteHtml(
    '<h2>Teas</h2><p>See the <a href="https://shop.example.com/teas">range</a>.</p>',
  );
  await backOffice.chooseInPicker('Insert image', 'cover-herbarium');
  await editor.text.getByLabel('Caption').fill('Pressed linden');
  await backOffice.publishItem();

  const files = await exportXliffFiles(backOffice);
  await chooseXliffFiles(
    backOffice,
    files.map(({name, lang, xml}) => ({
      name,
      xml: fillTargets(xml, source => `${lang}: ${source}`),
    })),
  );
  await backOffice.pressButton('Import');

  await expect(backOffice.toast).toHaveText('Imported 24 languages');
  await expect(backOffice.page.getByText('25 of 25 ready')).toBeVisible();
  await app.launch();
  await app.pressRow('fi: Autumn');
  await expect(app.page.getByRole('heading', {name: 'fi: Teas'})).toBeVisible();
  await expect(app.page.getByRole('link', {name: 'range'})).toBeVisible();
  await expect(app.getText('fi: Pressed linden')).toBeVisible();
});

test('an import with a claim succeeds after its review', async ({
  server,
  backOffice,
}) => {
  const {id} = await createNewsletter(server);
  await backOffice.openPage(`newsletters/${id}`);
  const {name, xml} = (await exportXliffFiles(backOffice)).find(
    ({lang}) => lang === 'de',
  );
  await chooseXliffFiles(backOffice, [
    {name, xml: fillTargets(xml, () => 'Gegen Diabetes')},
  ]);
  await backOffice.pressButton('Import');

  await backOffice.dialog.getByLabel('I have reviewed this wording').check();
  await backOffice.dialog.getByRole('button', {name: 'Save'}).click();

  await expect(backOffice.toast).toHaveText('Imported German');
});

test('the export dialog warns about unsaved changes', async ({
  server,
  backOffice,
}) => {
  const {id} = await createNewsletter(server);
  await backOffice.openPage(`newsletters/${id}`);
  await backOffice.fillFields({Title: 'Late harvest'});

  await openExportDialog(backOffice);

  await expect(
    backOffice.dialog.getByText('Your unsaved changes are not exported'),
  ).toBeVisible();
});
