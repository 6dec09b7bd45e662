import {screen} from '@testing-library/react-native';
import {buildEvent} from '../../../../../test/support/builders';
import {
  chooseCardLanguage,
  chooseEvent,
  getExportButton,
  getQrLink,
  openStudio,
  openStudioAsMember,
  queryCardText,
  restartInStudio,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../../test/support/time';
import {
  findRole,
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';

const app = setUpTestApp();

const EVENT_ID = '00000000-0000-4000-8000-000000000001';
const TASTING = {
  id: EVENT_ID,
  title: 'Tasting',
  startsAt: '2027-06-12T12:00:00.000Z',
  timeZone: 'Europe/Lisbon',
  location: 'Casa Verde',
};

it('offers every upcoming event, not only the two of Calendar', async () => {
  await openStudio(app, {events: [{}, {}, {title: 'Third'}]});

  await chooseEvent('Third');

  expect(queryCardText('Third')).not.toBeNull();
});

describe('the event picker while the server is unreachable', () => {
  beforeEach(async () => {
    app.backend.isOffline = true;
    await openStudio(app);
    await pressButton('Event');
    await findText(/Tilia can’t be reached/);
  });

  it('does not say that there are no events', () => {
    expect(screen.queryByText('No upcoming events')).not.toBeOnTheScreen();
  });

  it('shows the server’s empty list after Retry', async () => {
    app.backend.isOffline = false;

    await pressButton('Retry');

    expect(await findText('No upcoming events')).toBeOnTheScreen();
  });
});

describe('an invitation with an event', () => {
  beforeEach(async () => {
    await openStudioAsMember(app, {
      profile: {memberId: 'AB1234'},
      events: [TASTING],
    });
    await chooseEvent('Tasting');
  });

  const restartOffline = async () => {
    await app.setAirplaneMode(true);
    await restartInStudio(app);
  };

  it.each(['Saturday 12 June', '13:00 WEST', 'Casa Verde'])(
    'prints "%s"',
    text => {
      expect(queryCardText(text)).not.toBeNull();
    },
  );

  it('opens the event’s page for the member, in the card’s language', async () => {
    await chooseCardLanguage('German');

    expect(getQrLink()).toBe(
      `${app.backend.url}/invitations/${EVENT_ID}?member=AB1234&lang=de`,
    );
  });

  it('prints the event’s title in the card’s language', async () => {
    app.backend.interceptor = (request, response, next) =>
      request.url === `/events/${EVENT_ID}?lang=de`
        ? response.json(
            buildEvent({...TASTING, lang: 'de', title: 'Verkostung'}),
          )
        : next();

    await chooseCardLanguage('German');

    await waitUntil(() => expect(queryCardText('Verkostung')).not.toBeNull());
  });

  it('opens the event’s page without the member when the lookup fails', async () => {
    await restartOffline();

    await findText(/the event’s page won’t show your name/);
    expect(getQrLink()).toBe(
      `${app.backend.url}/invitations/${EVENT_ID}?lang=en`,
    );
  });

  it('is a general invitation again with "No event"', async () => {
    await chooseEvent('No event');

    expect(getQrLink()).toBe('https://shop.example/r/AB1234');
  });

  it('does not put the event on a business card', async () => {
    await pressRole('radio', 'Business card');

    expect(getQrLink()).toBe('https://shop.example/r/AB1234');
  });

  it('cannot be exported once the event has ended', async () => {
    jest.setSystemTime(new Date('2027-06-12T12:00:00Z'));

    await advanceTime(15_000);

    await findRole('alert', 'This event has ended.');
    expect(getExportButton()).toBeDisabled();
  });

  describe('that is withdrawn', () => {
    beforeEach(async () => {
      await advanceTime(100);
      app.backend.content.events = [];
      await app.returnToForeground();
      await findRole('alert', 'This event is no longer available.');
    });

    it('cannot be exported', () => {
      expect(getExportButton()).toBeDisabled();
    });

    it('stays withdrawn offline', async () => {
      await restartOffline();

      expect(
        await findText('This event is no longer available.'),
      ).toBeOnTheScreen();
    });
  });
});
