import {
  assertReleaseVariables,
  readBuildVariables,
} from '../../../scripts/buildVariables.cjs';

it.each([
  ['TILIA_API_URL', ''],
  ['TILIA_SHOP_URL', 'http://shop.example'],
  ['TILIA_BUSINESS_DOMAIN', 'https://members.example'],
  ['TILIA_REFERRAL_PARAMETER', '?ref='],
])('rejects a release with %s=%p', (name, value) => {
  expect(() => assertReleaseVariables({[name]: value})).toThrow(
    `${name} must be`,
  );
});

it('accepts HTTPS addresses without a referral parameter', () => {
  const variables = {
    TILIA_API_URL: 'https://api.example',
    TILIA_BUSINESS_DOMAIN: 'members.example',
    TILIA_REFERRAL_PARAMETER: '',
  };

  expect(() => assertReleaseVariables(variables)).not.toThrow();
});

it('prefers the environment to the .env files', () => {
  jest.replaceProperty(process, 'env', {
    TILIA_API_URL: 'https://staging.example',
  });

  expect(readBuildVariables('development').TILIA_API_URL).toBe(
    'https://staging.example',
  );
});
