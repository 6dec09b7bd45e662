import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {parseConfig} from '../../src/config.js';
import {buildEnvironment} from '../support/testServer.js';

const INVALID_VALUES = [
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/tilia'],
  ['HOST', 'https://api.example.com'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'api.example.com'],
  ['PUBLIC_URL', 'https://example.com/api'],
  ['MEDIA_DIRECTORY', ''],
  ['SESSION_SECRET', 'short'],
  ['APP_STORE_URL', 'apps.apple.com/app/id1'],
  ['APPLE_TEAM_ID', 'app.tilia.members'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
];

describe('parseConfig', () => {
  for (const [name, value] of INVALID_VALUES) {
    it(`names ${name} when its value is ${JSON.stringify(value)}`, () => {
      assert.throws(() => parseConfig(buildEnvironment({[name]: value})), {
        message: new RegExp(`^${name} must be`),
      });
    });
  }

  it('uses the default for an empty variable', () => {
    assert.equal(parseConfig(buildEnvironment({PORT: ''})).port, 4000);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    const config = parseConfig(
      buildEnvironment({PUBLIC_URL: 'https://api.example/'}),
    );

    assert.equal(config.publicUrl, 'https://api.example');
  });
});
