import {screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findRole,
  findText,
  openMoreEntry,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

const chooseFrench = async () => {
  await openMoreEntry('Language');
  await pressRole('radio', /Français/);
};

const returnToFrenchNews = async () => {
  await pressButton('Retour');
  await findRole('heading', 'Plus');
  await pressButton('Retour');
  await findRole('searchbox');
};

beforeEach(async () => {
  app.backend.content.newsletters = [
    buildNewsletter({lang: 'en', title: 'Harvest'}),
    buildNewsletter({lang: 'de', title: 'Ernte'}),
    buildNewsletter({
      lang: 'fr',
      title: 'Récolte',
      publishedAt: '2027-06-02T07:00:00Z',
    }),
  ];
  await app.launch();
  await findText('Harvest');
});

it('offers the automatic choice and 25 languages', async () => {
  await openMoreEntry('Language');

  expect(screen.getAllByRole('radio')).toHaveLength(26);
});

it('applies a choice to the text at once', async () => {
  await chooseFrench();

  expect(screen.getByRole('heading', {name: 'Langue'})).toBeOnTheScreen();
});

it('applies a choice to content', async () => {
  await chooseFrench();
  await returnToFrenchNews();

  expect(await findText('Récolte')).toBeOnTheScreen();
});

it('applies a choice to dates', async () => {
  await chooseFrench();
  await returnToFrenchNews();

  expect(await findRole('button', 'Récolte')).toHaveTextContent(/2 juin/);
});

it("never shows the previous language's list", async () => {
  app.backend.delayMs = 60_000;

  await chooseFrench();
  await returnToFrenchNews();

  expect(screen.queryByText('Harvest')).not.toBeOnTheScreen();
});

it("returns to the phone's language on the automatic choice", async () => {
  await chooseFrench();

  await pressRole('radio', /Automatique/);

  expect(screen.getByRole('heading', {name: 'Language'})).toBeOnTheScreen();
});

it("follows a change of the phone's language on return to the foreground", async () => {
  await app.changePhoneLanguage('de-AT');

  expect(await findText('Ernte')).toBeOnTheScreen();
});

it("keeps a manual choice when the phone's language changes", async () => {
  await chooseFrench();

  await app.changePhoneLanguage('de-AT');

  expect(screen.getByRole('heading', {name: 'Langue'})).toBeOnTheScreen();
});
