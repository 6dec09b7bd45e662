import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createEvent} from '../support/factories.js';
import {fetchFieldValues} from '../support/requests.js';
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
});
