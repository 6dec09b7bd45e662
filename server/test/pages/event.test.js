import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getText, listTexts} from '../support/backOffice.js';
import {createEvent} from '../support/factories.js';
import {openPublicPage} from '../support/publicPages.js';
import {setUpTestServer} from '../support/testServer.js';

const GATHERING = {
  startsAt: new Date('2027-06-12T14:00:00+02:00'),
  endsAt: new Date('2027-06-12T18:00:00+02:00'),
  timeZone: 'Europe/Prague',
  registrationLinks: [{label: 'Register', url: 'https://events.example/1'}],
  versions: [
    {lang: 'en', title: 'Gathering', location: 'Prague'},
    {lang: 'de', title: 'Treffen'},
    {lang: 'cs', title: 'Setkání'},
  ],
};

describe('public event page', () => {
  const server = setUpTestServer();
  const publishAndOpenPage = async (fields, {query = '', headers} = {}) => {
    const {id} = await createEvent(server, fields);
    return openPublicPage(server, `/invitations/${id}?${query}`, headers);
  };

  it("shows the times in the event's time zone", async () => {
    const page = await publishAndOpenPage(GATHERING);

    assert.equal(getText(page, 'time'), '14:00–18:00 CEST');
  });

  it('shows only the start of an event without an end time', async () => {
    const page = await publishAndOpenPage({...GATHERING, endsAt: null});

    assert.equal(getText(page, 'time'), '14:00 CEST');
  });

  it('shows both days of an event that lasts a weekend', async () => {
    const endsAt = new Date('2027-06-13T12:00:00+02:00');

    const page = await publishAndOpenPage({...GATHERING, endsAt});

    assert.match(getText(page, 'time'), /^12 Jun.*14:00.*13 Jun.*12:00/);
  });

  for (const [lang, expected] of [
    ['en', 'Jun 12'],
    ['lt', 'bir 12'],
  ]) {
    it(`names the month on the date tile in ${lang}`, async () => {
      const page = await publishAndOpenPage({...GATHERING, versions: [{lang}]});

      assert.equal(getText(page, '.date-arch'), expected);
    });
  }

  it('shows "Online" without a location', async () => {
    const page = await publishAndOpenPage({location: ''});

    assert.match(getText(page, '.event-schedule'), /Online$/);
  });

  it('has the date, time and location in its link preview', async () => {
    const {$} = await publishAndOpenPage(GATHERING);

    assert.match(
      $('[property="og:description"]').attr('content'),
      /12 June 2027 · 14:00–18:00 CEST · Prague$/,
    );
  });

  it("shows an editor's markup as text", async () => {
    const page = await publishAndOpenPage({description: '<b>Tea</b> & *cake*'});

    assert.equal(getText(page, '.event-description'), '<b>Tea</b> & *cake*');
  });

  it('links to the registration', async () => {
    const {$} = await publishAndOpenPage(GATHERING);

    assert.equal(
      $('a:contains("Register")').attr('href'),
      'https://events.example/1',
    );
  });

  it('links to the calendar file in its language', async () => {
    const {$} = await publishAndOpenPage(GATHERING, {query: 'lang=de'});

    const file = await server.client.get(
      $('a:contains("Kalender")').attr('href'),
    );

    assert.match(file.text, /^SUMMARY:Treffen/m);
  });

  for (const [query, acceptLanguage, expected] of [
    ['lang=de', 'cs', 'Treffen'],
    ['', 'cs-CZ,en;q=0.8', 'Setkání'],
    ['lang=xx', 'de-AT', 'Treffen'],
    ['lang=fi', 'de', 'Gathering'],
  ]) {
    it(`is "${expected}" for "${query}" and Accept-Language ${acceptLanguage}`, async () => {
      const headers = {'Accept-Language': acceptLanguage};

      const page = await publishAndOpenPage(GATHERING, {query, headers});

      assert.equal(getText(page, 'h1'), expected);
    });
  }

  it('says that the event has ended', async () => {
    server.clock.setTime('2027-06-12T18:00:00+02:00');

    const page = await publishAndOpenPage(GATHERING);

    assert.equal(getText(page, '.event-ended'), 'This event has ended.');
  });

  it('offers no action after the event has ended', async () => {
    server.clock.setTime('2027-06-12T18:00:00+02:00');

    const page = await publishAndOpenPage(GATHERING);

    assert.deepEqual(listTexts(page, 'article a'), []);
  });
});
