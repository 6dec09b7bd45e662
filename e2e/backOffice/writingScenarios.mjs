// The states of the rich text editor and of the XLIFF export and import.
import {createNewsletter} from '../../server/test/support/factories.js';
import {fillTargets} from '../../server/test/support/xliff.js';
import {RichTextDriver} from './richTextFixtures.mjs';
import {
  chooseXliffFiles,
  exportXliffFiles,
  openExportDialog,
  openImportPage,
  openTranslationsMenu,
} from './xliffSteps.mjs';

const ORIGINAL = {
  lang: 'en',
  title: 'Ten days in June: inside the linden harvest',
  topic: 'Harvest',
  excerpt: 'The whole valley blossoms at once.',
  bodyMarkdown:
    'You notice the scent first. It drifts down the lane before sunrise, and by six the **ladders** are already leaning in the trees.',
};

/** Opens a newsletter, then runs `showState` in it. */
const withNewsletter =
  showState =>
  async ({backOffice, server}) => {
    const {id} = await createNewsletter(server, {
      versions: [
        ORIGINAL,
        {lang: 'cs', title: 'Deset dní v červnu'},
        {lang: 'fr', title: 'Dix jours en juin', isReady: false},
      ],
    });
    await backOffice.openPage(`newsletters/${id}`);
    const editor = new RichTextDriver(backOffice);
    await editor.text.focus();
    await editor.typeKeys('{ControlOrMeta+End}');
    await showState(backOffice, editor);
  };

const showReport = async backOffice => {
  const files = await exportXliffFiles(backOffice);
  const translateFile = (lang, translations) => {
    const {name, xml} = files.find(file => file.lang === lang);
    return {name, xml: fillTargets(xml, translations)};
  };
  await chooseXliffFiles(backOffice, [
    translateFile(
      'de',
      source => `${source.replace('The whole valley', 'Gegen Diabetes')} (de)`,
    ),
    translateFile('fi', source => `${source} (fi)`),
    translateFile('fr', {Harvest: 'Récolte'}),
    translateFile('pl', source => `${source.replace(/<.*?>/g, '')} (pl)`),
    {name: 'invoice.xml', xml: '<invoice/>'},
  ]);
};

export const WRITING_SCENARIOS = {
  'editor with a selected photo': withNewsletter(async (backOffice, editor) => {
    await backOffice.chooseInPicker('Insert image', 'cover-herbarium');
    await editor.typeKeys('{ControlOrMeta+Alt+2}', 'Picked by hand');
    await editor.text
      .getByLabel('Caption')
      .fill('Pressed linden from last autumn');
    await editor.text.getByAltText('Photo').click();
    await backOffice.preview.getByText('Pressed linden').waitFor();
  }),
  'editor after a paste': withNewsletter(async (backOffice, editor) => {
    await editor.typeKeys('\n');
    await editor.pasteHtml(
      '<ol><li>Boil</li><li>Pour</li></ol><img src="file:///C:/scan.jpg"><table><tr><td>Tea</td><td>Minutes</td></tr><tr><td>Linden blossom</td><td>8</td></tr></table>',
    );
    await editor.text.getByText('Linden blossom').click();
    await backOffice.preview.getByRole('table').waitFor();
  }),
  'link dialog': withNewsletter((backOffice, editor) =>
    editor.typeKeys('{ControlOrMeta+k}', 'our shop\n'),
  ),
  'translations menu': withNewsletter(openTranslationsMenu),
  'xliff export': withNewsletter(openExportDialog),
  'xliff import': withNewsletter(openImportPage),
  'xliff report': withNewsletter(showReport),
  'xliff claim review': withNewsletter(async backOffice => {
    await showReport(backOffice);
    await backOffice.pressButton('Import');
    await backOffice.dialog.waitFor();
  }),
};
