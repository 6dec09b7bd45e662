import {screen} from '@testing-library/react-native';
import {buildEvent, buildNewsletter} from '../../../test/support/builders';
import {
  changeUserDefaults,
  receiveLink,
  setUpNativeLinks,
} from '../../../test/support/nativeLinks';
import {setUpTestApp} from '../../../test/support/testApp';
import {
  findRole,
  findText,
  openMoreEntry,
  openTab,
  pressButton,
} from '../../../test/support/user';

const app = setUpTestApp();
setUpNativeLinks(app);

const NEWSLETTER = buildNewsletter({bodyMarkdown: 'The valley blossoms.'});
const EVENT = buildEvent({title: 'Garden picnic'});
const EVENT_PATH = `/invitations/${EVENT.id}?member=AB1234&lang=de`;

const receivePath = path => receiveLink(app.config.apiUrl + path);

const findNewsSearch = () => findRole('searchbox', 'Search articles');

beforeEach(() => {
  app.backend.content.newsletters = [NEWSLETTER];
  app.backend.content.events = [EVENT];
});

describe.each([
  ['an article', `/articles/${NEWSLETTER.id}`, 'The valley blossoms.'],
  ['an event', EVENT_PATH, 'Garden picnic'],
])('a link to %s', (description, path, expectedText) => {
  it('opens it on a cold start', async () => {
    await receivePath(path);

    await app.launch();

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  it('opens it from another screen', async () => {
    await app.launch();
    await openMoreEntry('Help');

    await receivePath(path);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

describe('a link waits for the first-launch screens', () => {
  it('when it starts the app', async () => {
    await receivePath(EVENT_PATH);
    await app.launch({isFirstLaunch: true});

    await pressButton('I understand');
    await pressButton('Not now');

    expect(await findText('Garden picnic')).toBeOnTheScreen();
  });

  it('when it arrives between them', async () => {
    await app.launch({isFirstLaunch: true});
    await pressButton('I understand');
    await receivePath(EVENT_PATH);

    await pressButton('Not now');

    expect(await findText('Garden picnic')).toBeOnTheScreen();
  });
});

describe('after Back from a link that started the app', () => {
  beforeEach(async () => {
    await receivePath(EVENT_PATH);
    await app.launch();
    await pressButton('Back');
  });

  it('stays on News when the app returns to the foreground', async () => {
    await changeUserDefaults({unrelatedKey: 'changed'});
    await app.returnToForeground();

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  it('opens the same link when it is tapped again', async () => {
    await receivePath(EVENT_PATH);

    expect(await findText('Garden picnic')).toBeOnTheScreen();
  });
});

it('opens one screen for a link that arrives twice', async () => {
  await app.launch();
  await receivePath(EVENT_PATH);
  await receivePath(EVENT_PATH);

  await pressButton('Back');

  expect(await findNewsSearch()).toBeOnTheScreen();
});

it('opens News for a link to anything else', async () => {
  await app.launch();
  await openTab('Shop');
  await openMoreEntry('Help');

  await receivePath('/articles/truncated-id');

  expect(await findNewsSearch()).toBeOnTheScreen();
});
