import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createProfile} from '../support/factories.js';
import {assertProblem} from '../support/requests.js';
import {setUpTestServer} from '../support/testServer.js';

describe('profiles', () => {
  const server = setUpTestServer({PROFILE_RATE_LIMIT_PER_MINUTE: '1'});

  it('returns exactly the public fields', async () => {
    const profile = {
      memberId: 'AB1234',
      displayName: 'Anna Berg',
      photoUrl: 'https://shop.example/anna.jpg',
      referralUrl: 'https://shop.example/r/AB1234',
      verifiedSubdomain: 'anna',
    };
    await createProfile(server, profile);

    const response = await server.client.get('/profiles/AB1234');

    assert.deepEqual(response.body, profile);
  });

  it('matches the member ID case-insensitively', async () => {
    await createProfile(server, {memberId: 'AB1234'});

    const response = await server.client.get('/profiles/ab1234');

    assert.equal(response.body.memberId, 'AB1234');
  });

  it('responds with profile_not_found for an unknown member ID', async () => {
    const response = await server.client.get('/profiles/ZZ0000');

    assertProblem(response, {status: 404, code: 'profile_not_found'});
  });

  it('rejects a malformed member ID', async () => {
    const response = await server.client.get('/profiles/123');

    assertProblem(response, {
      status: 400,
      code: 'invalid_request',
      detail: /memberId/,
    });
  });

  it('rejects lookups over the profile rate limit', async () => {
    await server.client.get('/profiles/AB1234');

    const response = await server.client.get('/profiles/AB1235');

    assertProblem(response, {
      status: 429,
      code: 'rate_limited',
      detail: /limit of 1 /,
    });
  });

  it('serves content to a client that is over the profile rate limit', async () => {
    await server.client.get('/profiles/AB1234');
    await server.client.get('/profiles/AB1235');

    const response = await server.client.get('/products');

    assert.equal(response.status, 200);
  });
});
