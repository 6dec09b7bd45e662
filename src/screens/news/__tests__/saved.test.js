import {act, screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  pressButton,
  pressRole,
  pullToRefresh,
  typeSearch,
  waitForTextRemoval,
} from '../../../../test/support/user';
import {toggleSaved} from '../../../store/articles/savedSlice';

const app = setUpTestApp();

const showSaved = () => pressRole('checkbox', 'Saved');

beforeEach(async () => {
  app.backend.content.newsletters = [
    buildNewsletter({
      title: 'Lead article',
      coverUrl: '/media/a.jpg',
      bodyMarkdown: 'Ladders',
    }),
    buildNewsletter({title: 'Second article'}),
  ];
  await app.launch();
  await findText('Lead article');
});

it('says that nothing is saved', async () => {
  await showSaved();

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('returns to the list on "Show all articles"', async () => {
  await showSaved();

  await pressButton('Show all articles');

  expect(await findText('Second article')).toBeOnTheScreen();
});

it('lists only saved articles', async () => {
  await pressButton('Save for later');

  await showSaved();

  expect(await findText(/ article$/)).toHaveTextContent('Lead article');
});

it('removes an article on a second press', async () => {
  await pressButton('Save for later');
  await pressButton('Remove from saved');

  await showSaved();

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('lists a saved article offline after a restart', async () => {
  await pressButton('Save for later');
  await app.restartOffline();

  await showSaved();

  expect(await findText(/ article$/)).toHaveTextContent('Lead article');
});

it('needs no server to list a saved article of another language', async () => {
  await pressButton('Save for later');
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-DE']});
  await app.restartOffline();

  await pressRole('checkbox', 'Gemerkt');

  expect(await findText('Lead article')).toBeOnTheScreen();
});

it('shows a correction in another language on pull to refresh', async () => {
  const newsletter = buildNewsletter({lang: 'de', title: 'Ernte'});
  await act(async () => app.store.dispatch(toggleSaved(newsletter)));
  await showSaved();
  app.backend.content.newsletters.push({...newsletter, title: 'Lindenernte'});

  await pullToRefresh();

  expect(await findText('Lindenernte')).toBeOnTheScreen();
});

it('searches the bodies of saved articles', async () => {
  await act(async () =>
    app.backend.content.newsletters.forEach(newsletter =>
      app.store.dispatch(toggleSaved(newsletter)),
    ),
  );
  await showSaved();

  await typeSearch('ladders');

  await waitForTextRemoval('Second article');
  expect(await findText('Lead article')).toBeOnTheScreen();
});

it('names the limit when 1,000 articles are saved', async () => {
  await act(async () => {
    for (let index = 0; index < 1000; index++) {
      app.store.dispatch(toggleSaved(buildNewsletter()));
    }
  });

  await pressButton('Save for later');

  expect(screen.getByText(/up to 1,000 articles/)).toBeOnTheScreen();
});
