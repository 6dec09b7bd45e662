import {screen} from '@testing-library/react-native';
import {Linking, Platform, ScrollView} from 'react-native';
import {buildEvent} from '../../../../test/support/builders';
import {openStudioAsMember} from '../../../../test/support/studio';
import {setUpTestApp} from '../../../../test/support/testApp';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

const EVENT_ID = '0b0e7a52-3f0c-4d53-9f0a-6a1c2b3d4e5f';

const openCalendar = async fields => {
  app.backend.content.events = [buildEvent({id: EVENT_ID, ...fields})];
  await app.launch();
  await openTab('Calendar');
};

beforeEach(() => Linking.openURL.mockReset());

it('opens the calendar file in the in-app browser', async () => {
  await openCalendar();

  await pressButton('Add to calendar');

  expect(app.adapters.browser.openedUrls).toEqual([
    `${app.config.apiUrl}/events/${EVENT_ID}/calendar.ics?lang=en`,
  ]);
});

it('opens Studio with the event on Invite', async () => {
  await openCalendar({title: 'Tasting'});

  await pressButton('Invite');

  expect(screen.getByRole('tab', {name: 'Studio'})).toBeSelected();
  expect(screen.getByRole('button', {name: /Tasting/})).toBeOnTheScreen();
});

describe('after an earlier Invite', () => {
  const {scrollTo} = ScrollView.prototype;

  beforeEach(async () => {
    await openCalendar();
    await pressButton('Invite');
    await openTab('News');
    scrollTo.mockClear();
  });

  it("scrolls Studio to the card's preview on Invite", async () => {
    await pressButton('Invite');

    expect(scrollTo).toHaveBeenCalledWith({y: 0, animated: false});
  });

  it("keeps Studio's scroll position on a tab press", async () => {
    await openTab('Studio');

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it("keeps Studio's scroll position after a visit to My cards", async () => {
    await openTab('Studio');
    await openTab('My cards');

    await openTab('Create');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

it('removes an event from Calendar when Invite finds it withdrawn', async () => {
  await openCalendar({title: 'Tasting'});
  await findText('Tasting');
  app.backend.content.events = [];

  await pressButton('Invite');
  await findText('This event is no longer available.');
  await openTab('News');

  expect(await findText('No upcoming events')).toBeOnTheScreen();
});

describe('Share', () => {
  it("sends the title and the event's public page", async () => {
    await openCalendar({title: 'Tasting'});

    await pressButton('Share');

    expect(app.adapters.shareSheet.sharedLinks).toEqual([
      {
        title: 'Tasting',
        url: `${app.config.apiUrl}/invitations/${EVENT_ID}?lang=en`,
      },
    ]);
  });

  it('credits the member whose profile Studio has found', async () => {
    await openStudioAsMember(app, {
      profile: {memberId: 'AB1234'},
      events: [{id: EVENT_ID}],
    });
    await openTab('News');
    await openTab('Calendar');

    await pressButton('Share');

    expect(app.adapters.shareSheet.sharedLinks[0].url).toBe(
      `${app.config.apiUrl}/invitations/${EVENT_ID}?member=AB1234&lang=en`,
    );
  });
});

describe('the location', () => {
  it("opens the phone's maps app", async () => {
    await openCalendar({location: 'Tea & Co #2, Plzeň'});

    await pressRole('link', 'Tea & Co #2, Plzeň');

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?q=Tea%20%26%20Co%20%232%2C%20Plze%C5%88',
        android: 'geo:0,0?q=Tea%20%26%20Co%20%232%2C%20Plze%C5%88',
      }),
    );
  });

  it('opens as a link when it is one', async () => {
    await openCalendar({location: 'https://meet.example/tea'});

    await pressRole('link', 'https://meet.example/tea');

    expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example/tea');
  });

  it('shows an error on a phone without a maps app', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found.'));
    await openCalendar({location: 'The Orangery'});

    await pressRole('link', 'The Orangery');

    expect(await findText(/No app on this phone/)).toBeOnTheScreen();
  });

  it('is no link for an online event', async () => {
    await openCalendar({location: null});

    await findText('Online');

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });
});
