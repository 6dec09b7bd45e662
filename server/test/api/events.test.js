import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEvent} from '../support/factories.js';
import {assertProblem, fetchFieldValues} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('events', () => {
  const server = setUpTestServer();
  const fetchTitles = () => fetchFieldValues(server, '/events', 'title');
  const afternoonEvent = {
    title: 'Gathering',
    startsAt: new Date('2027-06-12T14:00:00Z'),
    endsAt: new Date('2027-06-12T18:00:00Z'),
  };

  it('lists by start time', async () => {
    await createEvent(server, {
      title: 'August',
      startsAt: new Date('2027-08-01'),
    });
    await createEvent(server, {
      title: 'July',
      startsAt: new Date('2027-07-01'),
    });

    assert.deepEqual(await fetchTitles(), ['July', 'August']);
  });

  it('lists a running event', async () => {
    await createEvent(server, afternoonEvent);
    server.clock.setTime('2027-06-12T17:59:00Z');

    assert.deepEqual(await fetchTitles(), ['Gathering']);
  });

  it('omits an ended event', async () => {
    await createEvent(server, afternoonEvent);
    server.clock.setTime('2027-06-12T18:00:00Z');

    assert.deepEqual(await fetchTitles(), []);
  });

  it('omits a started event that has no end time', async () => {
    await createEvent(server, {...afternoonEvent, endsAt: null});
    server.clock.setTime('2027-06-12T14:01:00Z');

    assert.deepEqual(await fetchTitles(), []);
  });

  it('omits a draft', async () => {
    await createEvent(server, {publishedAt: null});

    assert.deepEqual(await fetchTitles(), []);
  });

  it('gives the registration links', async () => {
    const registrationLinks = [
      {label: 'Register', url: 'https://events.example/1'},
    ];
    await createEvent(server, {registrationLinks});

    assert.deepEqual(
      await fetchFieldValues(server, '/events', 'registrationLinks'),
      [registrationLinks],
    );
  });

  it('gives the time zone', async () => {
    await createEvent(server, {timeZone: 'Europe/Lisbon'});

    assert.deepEqual(await fetchFieldValues(server, '/events', 'timeZone'), [
      'Europe/Lisbon',
    ]);
  });

  it('returns one event after its end', async () => {
    const {id} = await createEvent(server, afternoonEvent);
    server.clock.setTime('2027-06-13T00:00:00Z');

    const response = await server.client.get(`/events/${id}`);

    assert.equal(response.body.title, 'Gathering');
  });

  it('returns one event outside its audience', async () => {
    const {id} = await createEvent(server, {title: 'Prague', audience: ['cs']});

    const response = await server.client.get(`/events/${id}?lang=fi`);

    assert.equal(response.body.title, 'Prague');
  });

  it('responds with event_not_found for a scheduled event', async () => {
    const {id} = await createEvent(server, {
      publishedAt: new Date('2027-06-20'),
    });

    assertProblem(await server.client.get(`/events/${id}`), {
      status: 404,
      code: 'event_not_found',
    });
  });

  it('responds with event_not_found for a malformed id', async () => {
    assertProblem(await server.client.get('/events/1%00'), {
      status: 404,
      code: 'event_not_found',
    });
  });
});
