import {screen} from '@testing-library/react-native';
import {buildEvent} from '../../../../test/support/builders';
import {setUpTestApp} from '../../../../test/support/testApp';
import {advanceTime, waitUntil} from '../../../../test/support/time';
import {
  findText,
  openTab,
  pressButton,
  pressRole,
} from '../../../../test/support/user';

const app = setUpTestApp();

/** The phone's time is 8 June 2027, 12:00 in Prague (UTC+2). */
const openCalendar = async (...fieldSets) => {
  app.backend.content.events = fieldSets.map(buildEvent);
  await app.launch();
  await openTab('Calendar');
};

it('shows the two nearest events', async () => {
  await openCalendar(
    {title: 'Event A'},
    {title: 'Event B'},
    {title: 'Event C'},
  );

  await findText('Event A');
  expect(
    screen.getAllByText(/^Event/).map(title => title.props.children),
  ).toEqual(['Event A', 'Event B']);
});

it("shows times in the phone's time zone", async () => {
  await openCalendar({
    startsAt: '2027-06-12T12:00:00Z',
    endsAt: '2027-06-12T16:00:00Z',
  });

  expect(await findText('Saturday 12 June, 14:00–18:00')).toBeOnTheScreen();
});

it("follows the phone's 12-hour clock", async () => {
  app.adapters.phoneLocale.changeSettings({uses24HourClock: false});

  await openCalendar({startsAt: '2027-06-12T12:00:00Z'});

  expect(await findText('Saturday 12 June, 2:00 PM')).toBeOnTheScreen();
});

it('shows the year of an event in another year', async () => {
  await openCalendar({startsAt: '2028-01-15T13:00:00Z'});

  expect(await findText('Saturday 15 January 2028, 14:00')).toBeOnTheScreen();
});

it("requests the events in the app's language", async () => {
  app.adapters.phoneLocale.changeSettings({languageTags: ['de-AT']});
  await app.launch();

  await openTab('Kalender');

  await waitUntil(() =>
    expect(app.backend.requests).toContain('GET /events?lang=de'),
  );
});

it('shows both dates of an event that spans days', async () => {
  await openCalendar({
    startsAt: '2027-06-12T12:00:00Z',
    endsAt: '2027-06-13T10:00:00Z',
  });

  expect(
    await findText('Saturday 12 June, 14:00 – Sunday 13 June, 12:00'),
  ).toBeOnTheScreen();
});

it.each([
  ['2027-06-08T09:00:00Z', 'Happening now'],
  ['2027-06-08T21:30:00Z', 'Next up · Today'],
  ['2027-06-08T22:30:00Z', 'Next up · Tomorrow'],
  ['2027-06-12T06:00:00Z', 'Next up · In 4 days'],
])('labels a start at %s as "%s"', async (startsAt, label) => {
  await openCalendar({startsAt, endsAt: '2027-06-30T00:00:00Z'});

  expect(await findText(label)).toBeOnTheScreen();
});

it.each([
  ['The Orangery', 'The Orangery'],
  [null, 'Online'],
])('shows the location %s as "%s"', async (location, text) => {
  await openCalendar({location});

  expect(await findText(text)).toBeOnTheScreen();
});

it('removes an event that ends while the screen is open', async () => {
  await openCalendar({
    title: 'Tasting',
    startsAt: '2027-06-08T09:00:00Z',
    endsAt: '2027-06-08T10:01:00Z',
  });
  await findText('Tasting');

  await advanceTime(90_000);

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('omits an ended event from the cached list', async () => {
  await openCalendar(
    {title: 'June event', startsAt: '2027-06-12T12:00:00Z'},
    {title: 'July event', startsAt: '2027-07-12T12:00:00Z'},
  );
  await findText('June event');
  await app.setAirplaneMode(true);
  jest.setSystemTime(new Date('2027-06-13T00:00:00Z'));

  await app.restart();
  await openTab('Calendar');

  expect(await findText(/ event$/)).toHaveTextContent('July event');
});

it('opens a registration link in the browser', async () => {
  await openCalendar({
    registrationLinks: [{label: 'Register', url: 'https://events.example/1'}],
  });

  await pressRole('link', 'Register');

  expect(app.adapters.browser.openedUrls).toEqual(['https://events.example/1']);
});

it('refreshes from the empty state', async () => {
  await openCalendar();
  await findText('No upcoming events');
  app.backend.content.events = [buildEvent({title: 'Tasting'})];

  await pressButton('Refresh');

  expect(await findText('Tasting')).toBeOnTheScreen();
});
