import {act, screen} from '@testing-library/react-native';
import {
  buildNewsletter,
  buildTestimonial,
} from '../../../../test/support/builders';
import {listImageUrls} from '../../../../test/support/lists';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {
  findRole,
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

/** In steps, so that each response can cause further requests. */
const advanceSeconds = async secondCount => {
  for (let index = 0; index < secondCount * 4; index++) {
    await advanceTime(250);
  }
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
  app.backend.content.testimonials = [
    buildTestimonial(),
    buildTestimonial({text: 'With a photo', thumbnailUrl: '/media/small.jpg'}),
  ];
  await openTab('Testimonials');
  await findText('“With a photo”');
  await stopServer();
  await act(async () => screen.UNSAFE_getByType('Image').props.onError());
  app.backend.isOffline = false;

  await pressButton('Retry');

  await waitForTextRemoval('Offline');
  expect(listImageUrls()).toEqual([`${app.backend.url}/media/small.jpg`]);
});

it('refreshes a list that failed in an outage when another request succeeds', async () => {
  await stopServer();
  app.backend.content.newsletters.unshift(buildNewsletter({title: 'Picnic'}));
  app.backend.isOffline = false;

  await openTab('Testimonials');
  await findText('No experiences yet');
  await openTab('News');

  expect(await findText('Picnic')).toBeOnTheScreen();
});

it('stops refetching lists whose English section always fails', async () => {
  app.backend.content.newsletters = [buildNewsletter({lang: 'de'})];
  app.backend.interceptor = (request, response, next) =>
    request.query.missingLang ? request.socket.destroy() : next();
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-DE']});
  await app.restart();
  await findRole('alert');

  await openTab('Erfahrungen');
  await advanceSeconds(5);
  const requestCount = app.backend.requests.length;
  await advanceSeconds(30);

  expect(app.backend.requests).toHaveLength(requestCount);
});
