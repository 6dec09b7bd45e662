import {createEvent} from '../../server/test/support/factories.js';
import {expect, test} from './fixtures.mjs';
import {switchAccount} from './teamSteps.mjs';

const TITLE = 'Ten days in June: inside the linden harvest';

const getSource = ({page}) =>
  page.getByRole('region', {name: 'Read-only text'});

test.beforeEach(({backOffice}) => backOffice.openItem('newsletters', TITLE));

test('a translation shows the original’s changed words beside it', async ({
  backOffice,
}) => {
  await backOffice.fillFields({Title: TITLE.replace('June', 'July')});
  await backOffice.saveWith('Save changes');

  await backOffice.openLanguageTab('German');

  await expect(getSource(backOffice).locator('[lang] mark')).toHaveText('July');
});

test('"Mark as up to date" makes an outdated translation ready', async ({
  backOffice,
}) => {
  await backOffice.fillFields({Topic: 'Linden'});
  await backOffice.saveWith('Save changes');
  await backOffice.openLanguageTab('German Outdated');

  await backOffice.page
    .getByRole('checkbox', {name: 'Mark as up to date'})
    .click();
  await backOffice.saveWith('Save changes');

  await expect(backOffice.getLanguageTab('German')).toHaveText('German Ready');
});

test.describe('"Copy from English"', () => {
  test.beforeEach(async ({backOffice}) => {
    await backOffice.openLanguageTab('German');
    await backOffice.pressButton('Copy from English');
    await backOffice.dialog.getByRole('button', {name: 'Replace'}).click();
  });

  test('fills in the original’s text', async ({backOffice}) => {
    await expect(backOffice.getField('Text')).toContainText(
      'You notice the scent first.',
    );
  });

  test('leaves the translation in progress', async ({backOffice}) => {
    await backOffice.saveWith('Save changes');

    await expect(backOffice.getLanguageTab('German')).toHaveText(
      'German In progress',
    );
  });
});

test('a language is removed after confirmation', async ({backOffice}) => {
  await backOffice.openLanguageTab('German');

  await backOffice.pressButton('Remove German');
  await backOffice.dialog.getByRole('button', {name: 'Remove'}).click();
  await backOffice.saveWith('Save changes');

  await expect(backOffice.getLanguageTab('German')).toHaveText(
    'German Missing',
  );
});

test('a translator copies the original that they cannot edit', async ({
  backOffice,
  server,
}) => {
  await server.pool.query(
    `UPDATE editors SET role = 'translator', languages = '{pl}'`,
  );
  await backOffice.openItem('advice', 'How should I store loose tea');

  await backOffice.pressButton('Copy from English');
  await backOffice.saveWith('Save changes');

  await expect(backOffice.toast).toContainText('hidden from readers: Polish');
});

test('a translator’s count of ready languages follows the audience', async ({
  backOffice,
  server,
}) => {
  await createEvent(server, {title: 'Brno', audience: ['cs', 'sk']});
  await switchAccount(backOffice, 'translator');

  await backOffice.openItem('events', 'Brno');

  await expect(backOffice.page.getByText('0 of 2 ready')).toBeVisible();
});
