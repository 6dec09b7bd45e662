import {readFileSync} from 'node:fs';
import {parse} from 'dotenv';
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

it('rejects a release with an unchanged .env.example', () => {
  const variables = parse(readFileSync('.env.example'));

  expect(() => assertReleaseVariables(variables)).toThrow(
    'TILIA_API_URL still has the placeholder "https://api.example.com".',
  );
});

it.each([
  ['TILIA_CATALOG_URL', 'https://www.example.com/our-catalog'],
  ['TILIA_BUSINESS_DOMAIN', 'example.com'],
])('rejects the placeholder in %s=%p', (name, value) => {
  expect(() => assertReleaseVariables({[name]: value})).toThrow(
    `${name} still has the placeholder`,
  );
});

it('accepts a domain that only ends like the placeholder', () => {
  expect(() =>
    assertReleaseVariables({TILIA_BUSINESS_DOMAIN: 'good-example.com'}),
  ).not.toThrow();
});

it('accepts HTTPS URLs without a referral parameter', () => {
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
