import {readFile} from 'node:fs/promises';
import {unzipTexts} from '../../server/test/support/xliff.js';

export const openTranslationsMenu = backOffice =>
  backOffice.page.locator('summary', {hasText: 'Translations'}).click();

export const openExportDialog = async backOffice => {
  await openTranslationsMenu(backOffice);
  await backOffice.followLink('Export XLIFF');
  await backOffice.dialog.waitFor();
};

export const openImportPage = async backOffice => {
  await openTranslationsMenu(backOffice);
  await backOffice.followLink('Import XLIFF');
  await backOffice.page.waitForURL('**/xliff/import');
};

/**
 * Downloads the preselected languages of the open item.
 *
 * @returns {Promise<{name: string, lang: string, xml: string}[]>}
 */
export const exportXliffFiles = async backOffice => {
  await openExportDialog(backOffice);
  const [download] = await Promise.all([
    backOffice.page.waitForEvent('download'),
    backOffice.dialog.getByRole('button', {name: 'Download'}).click(),
  ]);
  const texts = unzipTexts(await readFile(await download.path()));
  return Object.entries(texts).map(([name, xml]) => ({
    name,
    lang: name.split('.').at(-2),
    xml,
  }));
};

/** Goes from the open item to the report about `files`. */
export const chooseXliffFiles = async (backOffice, files) => {
  await openImportPage(backOffice);
  await backOffice.page.getByLabel('Choose files').setInputFiles(
    files.map(({name, xml}) => ({
      name,
      mimeType: 'application/xliff+xml',
      buffer: Buffer.from(xml),
    })),
  );
  await backOffice.page.getByRole('table', {name: 'Files'}).waitFor();
};
