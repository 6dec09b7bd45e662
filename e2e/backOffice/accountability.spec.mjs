import {expect, test} from './fixtures.mjs';

const QUESTION = 'How should I store loose tea';

test.describe('publishing a health claim', () => {
  const getConfirmButton = ({dialog}) =>
    dialog.getByRole('button', {name: 'Publish'});

  test.beforeEach(async ({backOffice}) => {
    await backOffice.openItem('newsletters', 'A tasting for six');
    await backOffice.openLanguageTab('German');
    await backOffice.fillFields({Excerpt: 'Gut gegen Diabetes.'});
    await backOffice.openLanguageTab('English');
    await backOffice.pressButton('Publish');
  });

  test('focuses the review checkbox while it is unchecked', async ({
    backOffice,
  }) => {
    await getConfirmButton(backOffice).click();

    await expect(
      backOffice.getField('I have reviewed this wording'),
    ).toBeFocused();
  });

  test('succeeds after the review', async ({backOffice}) => {
    await backOffice.getField('I have reviewed this wording').check();

    await getConfirmButton(backOffice).click();

    await expect(backOffice.toast).toHaveText('Published in the app');
  });

  test('offers to edit the language that has it', async ({backOffice}) => {
    await backOffice.pressButton('Edit German');

    await expect(backOffice.getField('Excerpt')).toHaveValue(
      'Gut gegen Diabetes.',
    );
  });
});

test('History restores an overwritten answer', async ({backOffice}) => {
  await backOffice.openItem('advice', QUESTION);
  await backOffice.fillFields({Answer: 'Oops'});
  await backOffice.saveWith('Save changes');

  await backOffice.followLink('History');
  await backOffice.followLink('Published');
  await backOffice.pressButton('Restore this version');

  await expect(backOffice.getField('Answer')).toHaveValue(
    /^Keep it in its tin/,
  );
});

test('Activity restores a deleted item', async ({backOffice}) => {
  await backOffice.openItem('advice', QUESTION);
  const itemUrl = backOffice.page.url();
  await backOffice.chooseAction('Delete');
  await backOffice.saveWith('Delete');

  await backOffice.openPage('activity');
  await backOffice.pressButton('Restore');

  await expect(backOffice.page).toHaveURL(itemUrl);
});

test('a product name with a claim term is saved after the review', async ({
  backOffice,
}) => {
  await backOffice.openItem('products', 'Room Mist');
  await backOffice.fillFields({Name: 'Diabetes Mist'});
  await backOffice.pressButton('Save product');
  await backOffice.getField('I have reviewed this wording').check();

  await backOffice.dialog.getByRole('button', {name: 'Save'}).click();

  await expect(backOffice.toast).toHaveText('Product saved');
});
