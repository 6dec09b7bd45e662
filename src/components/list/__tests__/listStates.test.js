import {screen} from '@testing-library/react-native';
import {
  buildAdviceEntry,
  buildEvent,
  buildNewsletter,
  buildTestimonial,
} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findRole,
  findText,
  openMoreEntry,
  openTab,
  pressButton,
  pullToRefresh,
} from '../../../../test/support/user';

const app = setUpTestApp();

describe.each([
  {
    resource: 'newsletters',
    openList: () => findRole('searchbox'),
    buildItem: title => buildNewsletter({title}),
    emptyTitle: 'No newsletters yet',
  },
  {
    resource: 'testimonials',
    openList: () => openTab('Testimonials'),
    buildItem: text => buildTestimonial({text}),
    emptyTitle: 'No experiences yet',
  },
  {
    resource: 'events',
    openList: () => openTab('Calendar'),
    buildItem: title => buildEvent({title}),
    emptyTitle: 'No upcoming events',
  },
  {
    resource: 'advice',
    openList: () => openMoreEntry('Advice'),
    buildItem: question => buildAdviceEntry({question}),
    emptyTitle: 'No answers yet',
  },
])('the $resource list', ({resource, openList, buildItem, emptyTitle}) => {
  const publishItem = text =>
    app.backend.content[resource].unshift(buildItem(text));

  const launchOnList = async () => {
    await app.launch();
    await openList();
  };

  const cacheItem = async text => {
    publishItem(text);
    await launchOnList();
    await findText(new RegExp(text));
    await app.quit();
  };

  it('shows a skeleton while it loads', async () => {
    app.backend.delayMs = 10_000;

    await launchOnList();

    expect(await findRole('progressbar', 'Loading')).toBeOnTheScreen();
  });

  it('shows its empty state', async () => {
    await launchOnList();

    expect(await findText(emptyTitle)).toBeOnTheScreen();
  });

  it('shows its empty state when offline without a cache', async () => {
    publishItem('Linden');
    await app.setAirplaneMode(true);

    await launchOnList();

    expect(await findText(emptyTitle)).toBeOnTheScreen();
  });

  it('explains an empty list by the missing connection', async () => {
    await app.setAirplaneMode(true);

    await launchOnList();

    await findText(emptyTitle);
    expect(screen.getByText(/this list couldn’t be loaded/)).toBeOnTheScreen();
  });

  it('shows its cache before the server responds', async () => {
    await cacheItem('Linden');
    app.backend.delayMs = 60_000;

    await launchOnList();

    expect(await findText(/Linden/)).toBeOnTheScreen();
  });

  it('shows its cache under the offline banner', async () => {
    await cacheItem('Linden');
    await app.setAirplaneMode(true);

    await launchOnList();

    await findText(/Linden/);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('keeps its cache and shows a toast on a server error', async () => {
    await cacheItem('Linden');
    app.backend.failureStatus = 500;

    await launchOnList();

    await findText('Couldn’t refresh. Try again in a moment.');
    expect(await findText(/Linden/)).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    publishItem('Linden');
    app.backend.failureStatus = 500;
    await launchOnList();
    await findText('Something went wrong');

    app.backend.failureStatus = null;
    await pressButton('Retry');

    expect(await findText(/Linden/)).toBeOnTheScreen();
  });

  it.each([
    ['pull to refresh', pullToRefresh],
    ['a return to the foreground', () => app.returnToForeground()],
    ['a reconnect', app.reconnectNetwork],
  ])('shows a new item after %s', async (trigger, refresh) => {
    publishItem('Linden');
    await launchOnList();
    await findText(/Linden/);
    publishItem('Lavender');

    await refresh();

    expect(await findText(/Lavender/)).toBeOnTheScreen();
  });
});

describe('the offline banner', () => {
  it('names the connection when the phone has none', async () => {
    await app.setAirplaneMode(true);

    await app.launch();

    expect(await findRole('alert')).toHaveTextContent(
      'Offline · Check your connection',
    );
  });

  it('names the server when the phone has a connection', async () => {
    app.backend.isOffline = true;

    await app.launch();

    expect(await findRole('alert')).toHaveTextContent(
      'Offline · Tilia can’t be reached',
    );
  });
});
