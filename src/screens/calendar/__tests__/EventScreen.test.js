import {screen} from '@testing-library/react-native';
import {buildEvent} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {waitUntil} from '../../../../test/support/time';
import {
  findRole,
  findText,
  openTab,
  pressButton,
} from '../../../../test/support/user';

const app = setUpTestApp();

// The phone's time is 8 June 2027, 10:00 UTC.
const EVENT = buildEvent({
  title: 'Tasting',
  startsAt: '2027-06-20T12:00:00Z',
  registrationLinks: [{label: 'Register', url: 'https://events.example/1'}],
});

const openEvent = () => app.tapNotification('events', EVENT);

beforeEach(async () => {
  app.backend.content.events = [EVENT];
  await app.launch();
  await findText('No newsletters yet');
});

it('shows an event that is not one of the two nearest', async () => {
  app.backend.content.events = [buildEvent(), buildEvent(), EVENT];

  await openEvent();

  expect(await findRole('heading', 'Tasting')).toBeOnTheScreen();
});

it("requests the event in the app's language", async () => {
  await app.changePhoneLanguage('cs-CZ');

  await openEvent();

  await waitUntil(() =>
    expect(app.backend.requests).toContain(`GET /events/${EVENT.id}?lang=cs`),
  );
});

it('shows a skeleton until the server responds', async () => {
  app.backend.delayMs = 60_000;

  await openEvent();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

describe('an event that Calendar has cached', () => {
  beforeEach(async () => {
    await openTab('Calendar');
    await findText('Tasting');
    await app.restart();
  });

  it('opens before the server responds', async () => {
    app.backend.delayMs = 60_000;

    await openEvent();

    expect(screen.getByRole('heading', {name: 'Tasting'})).toBeOnTheScreen();
  });

  it('shows the Offline banner in airplane mode', async () => {
    await app.setAirplaneMode(true);

    await openEvent();

    expect(await findText(/Check your connection/)).toBeOnTheScreen();
  });

  it('opens in airplane mode', async () => {
    await app.setAirplaneMode(true);

    await openEvent();

    await findText(/Check your connection/);
    expect(screen.getByRole('heading', {name: 'Tasting'})).toBeOnTheScreen();
  });

  it('is no longer available once it is withdrawn', async () => {
    app.backend.content.events = [];

    await openEvent();

    expect(await findText('This event has been withdrawn.')).toBeOnTheScreen();
  });
});

describe('an event that is not cached', () => {
  it('asks for a connection in airplane mode', async () => {
    await app.setAirplaneMode(true);

    await openEvent();

    expect(await findText('Connect to see this event')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    await app.setAirplaneMode(true);
    await openEvent();
    await waitUntil(() =>
      screen.getByRole('button', {name: 'Retry', busy: false}),
    );

    await app.setAirplaneMode(false);

    expect(await findRole('heading', 'Tasting')).toBeOnTheScreen();
  });

  it('says that Tilia cannot be reached while the server is down', async () => {
    app.backend.isOffline = true;

    await openEvent();

    expect(await findText('Tilia can’t be reached')).toBeOnTheScreen();
  });

  it("does not treat a proxy's 404 as a withdrawal", async () => {
    app.backend.interceptor = (request, response) => response.sendStatus(404);

    await openEvent();

    expect(await findText('Something went wrong')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    app.backend.failureStatus = 500;
    await openEvent();
    await findText('Something went wrong');
    app.backend.failureStatus = null;

    await pressButton('Retry');

    expect(await findRole('heading', 'Tasting')).toBeOnTheScreen();
  });
});

describe('an event that has ended', () => {
  beforeEach(async () => {
    app.backend.content.events = [{...EVENT, startsAt: '2027-06-07T12:00:00Z'}];
    await openEvent();
    await findText('This event has ended');
  });

  it.each(['Register', 'Add to calendar', 'Invite', 'Share'])(
    'does not offer "%s"',
    label => {
      expect(screen.queryByText(label)).not.toBeOnTheScreen();
    },
  );

  it('leads to Calendar', async () => {
    await pressButton('See upcoming events');

    expect(await findText('No upcoming events')).toBeOnTheScreen();
  });
});
