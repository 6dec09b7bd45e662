import {screen} from '@testing-library/react-native';
import {buildNewsletter} from '../../../../test/support/builders';
import {emitDeviceEvent} from '../../../../test/support/deviceEvents';
import {buildDatedItems} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  focusSearch,
  pressButton,
  pressRole,
  typeSearch,
} from '../../../../test/support/user';

const app = setUpTestApp();

const listTitles = () =>
  screen
    .queryAllByText(/^(Linden|Evening) /)
    .map(title => title.props.children);

const selectTopic = async topic => {
  await focusSearch();
  await pressButton(topic);
};

beforeEach(async () => {
  app.backend.content.newsletters = [
    buildNewsletter({title: 'Linden tea', topic: 'Rituals'}),
    buildNewsletter({title: 'Linden honey', topic: 'Kitchen'}),
    buildNewsletter({title: 'Evening walk', topic: 'Rituals'}),
  ];
  await app.launch();
  await findText('Linden tea');
});

describe.each([
  ['online', false],
  ['offline', true],
])('%s', (connectivity, isOffline) => {
  beforeEach(() => app.setAirplaneMode(isOffline));

  it('filters the list by a topic', async () => {
    await selectTopic('Rituals');

    await waitUntil(() =>
      expect(listTitles()).toEqual(['Linden tea', 'Evening walk']),
    );
  });

  it('applies a topic and a search together', async () => {
    await selectTopic('Rituals');

    await typeSearch('linden');

    await waitUntil(() => expect(listTitles()).toEqual(['Linden tea']));
  });
});

describe('a topic beyond the loaded articles', () => {
  beforeEach(async () => {
    app.backend.content.newsletters.push(
      ...buildDatedItems(45, number =>
        buildNewsletter({title: `Basket ${number}`, topic: 'Craft'}),
      ),
    );
    await selectTopic('Craft');
  });

  it("lists the server's articles", async () => {
    expect(await findText('Basket 1')).toBeOnTheScreen();
  });

  it('counts the articles of every page', async () => {
    await findText('Basket 1');

    expect(screen.getByText('45 articles')).toBeOnTheScreen();
  });
});

it('lists every article again when the topic is removed', async () => {
  await selectTopic('Rituals');

  await pressRole('checkbox', 'Rituals');

  expect(await findText('Linden honey')).toBeOnTheScreen();
});

it('mentions the topic when a search finds nothing', async () => {
  await selectTopic('Rituals');

  await typeSearch('honey');

  expect(await findText('A filter is on: Rituals.')).toBeOnTheScreen();
});

it('removes the topic when the language changes', async () => {
  app.backend.content.newsletters.push(
    buildNewsletter({lang: 'de', title: 'Ernte'}),
  );
  await selectTopic('Rituals');

  await app.changePhoneLanguage('de-DE');

  expect(await findText('Ernte')).toBeOnTheScreen();
});

it.each([
  ['Close', () => pressButton('Close')],
  ['typing', () => typeSearch('l')],
  ['hiding the keyboard', () => emitDeviceEvent('keyboardDidHide')],
])('returns from the topics to the list on %s', async (trigger, close) => {
  await focusSearch();
  await findRole('heading', 'Browse by topic');

  await close();

  expect(screen.getByText('Linden honey')).toBeOnTheScreen();
});
