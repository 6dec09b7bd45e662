import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import ICAL from 'ical.js';
import {createEvent} from '../support/factories.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

const LINES = [
  'Tea, honey; and a \\ backslash: "quoted"',
  'Θερινή συνάντηση στον κήπο, Літня зустріч у липовому саду '.repeat(3).trim(),
  '🌿👩‍🌾'.repeat(20),
];

describe("an event's calendar file", () => {
  const server = setUpTestServer();

  const fetchFile = async (id, lang = 'en') => {
    const url = `/events/${id}/calendar.ics?lang=${lang}`;
    return (await server.client.get(url).expect(200)).text;
  };
  const fetchEntry = async (id, lang) => {
    const calendar = ICAL.Component.fromString(await fetchFile(id, lang));
    return new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  };
  const publishAndFetchEntry = async fields =>
    fetchEntry((await createEvent(server, fields)).id);

  it('has the times in UTC', async () => {
    const entry = await publishAndFetchEntry({
      startsAt: new Date('2027-06-12T14:00:00+02:00'),
      endsAt: new Date('2027-06-12T18:00:00+02:00'),
    });

    assert.equal(entry.startDate.toString(), '2027-06-12T12:00:00Z');
    assert.equal(entry.endDate.toString(), '2027-06-12T16:00:00Z');
  });

  it('has no duration for an event without an end time', async () => {
    const entry = await publishAndFetchEntry({endsAt: null});

    assert.equal(entry.duration.toSeconds(), 0);
  });

  for (const text of LINES) {
    it(`keeps the text "${[...text].slice(0, 20).join('')}"`, async () => {
      const entry = await publishAndFetchEntry({
        title: text,
        location: text,
        description: text,
      });

      assert.equal(entry.summary, text);
      assert.equal(entry.location, text);
      assert.equal(entry.description, text);
    });
  }

  it('keeps lines that look like iCalendar properties as text', async () => {
    const description = 'Program\n\nEND:VEVENT\nLOCATION:Elsewhere';

    const entry = await publishAndFetchEntry({description});

    assert.equal(entry.description, description);
  });

  it('folds lines at 75 bytes', async () => {
    const {id} = await createEvent(server, {description: LINES.join('\n')});

    const lines = (await fetchFile(id)).split('\r\n');

    assert.deepEqual(
      lines.filter(line => Buffer.byteLength(line) > 75),
      [],
    );
  });

  it('has the registration links after the description', async () => {
    const entry = await publishAndFetchEntry({
      description: 'Welcome.',
      registrationLinks: [{label: 'Register', url: 'https://e.example/a,b'}],
    });

    assert.equal(
      entry.description,
      'Welcome.\n\nRegister: https://e.example/a,b',
    );
  });

  it('is in the requested language', async () => {
    const {id} = await createEvent(server, {
      versions: [{lang: 'en'}, {lang: 'de', title: 'Treffen'}],
    });

    assert.equal((await fetchEntry(id, 'de')).summary, 'Treffen');
  });

  it('has one UID in every language', async () => {
    const {id} = await createEvent(server, {
      versions: [{lang: 'en'}, {lang: 'de'}],
    });

    assert.equal((await fetchEntry(id, 'de')).uid, (await fetchEntry(id)).uid);
  });

  it('supersedes the earlier file after a correction', async () => {
    const {id} = await createEvent(server, {location: 'Brno'});
    const earlierEntry = await fetchEntry(id);

    const entry = await publishAndFetchEntry({id, location: 'Prague'});

    assert.equal(entry.uid, earlierEntry.uid);
    assert.ok(entry.sequence > earlierEntry.sequence);
  });

  it('does not exist for a draft', async () => {
    const {id} = await createEvent(server, {publishedAt: null});

    assertProblem(await server.client.get(`/events/${id}/calendar.ics`), {
      status: 404,
      code: 'event_not_found',
    });
  });
});
