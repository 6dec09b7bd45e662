import {act, screen} from '@testing-library/react-native';
import {
  buildEvent,
  buildNewsletter,
  buildProduct,
} from '../../../../test/support/builders';
import {listImageUrls} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findText,
  openTab,
  pressButton,
  pullToRefresh,
  waitForTextRemoval,
} from '../../../../test/support/user';

const app = setUpTestApp();

const stopServer = async () => {
  app.backend.isOffline = true;
  await pullToRefresh();
  await findText('Offline');
};

beforeEach(async () => {
  app.backend.content.newsletters = [buildNewsletter({title: 'Harvest'})];
  await app.launch();
  await findText('Harvest');
});

it('removes the banner when a request succeeds although the system reports no connection', async () => {
  await act(async () => app.adapters.network.setConnected(false));

  await pressButton('Retry');

  await waitUntil(() =>
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen(),
  );
});

it('notices on foreground a connection that was lost in the background', async () => {
  app.backend.delayMs = 60_000;
  app.adapters.network.isConnected = false;

  await app.returnToForeground();

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('loads a failed thumbnail again on Retry after an outage', async () => {
  app.backend.content.products = [
    buildProduct({name: 'Tea', thumbnailUrl: '/media/small.jpg'}),
  ];
  await openTab('Testimonials');
  await findText('Tea');
  await findText('No experiences yet');
  await stopServer();
  await act(async () => screen.UNSAFE_getByType('Image').props.onError());
  app.backend.isOffline = false;

  await pressButton('Retry');

  await waitForTextRemoval('Offline');
  expect(listImageUrls()).toEqual([`${app.backend.url}/media/small.jpg`]);
});

it('loads the other failed lists on Retry after an outage', async () => {
  app.backend.content.events = [buildEvent({title: 'Garden picnic'})];
  await stopServer();
  await openTab('Calendar');
  await findText('No upcoming events');
  await openTab('Testimonials');
  await findText('No experiences yet');
  app.backend.isOffline = false;

  await pressButton('Retry');
  await waitForTextRemoval('Offline');
  await openTab('News');

  expect(await findText('Garden picnic')).toBeOnTheScreen();
});
