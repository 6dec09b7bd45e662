const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const dotenv = require('dotenv');

const FORMATS_BY_SUFFIX = {
  URL: {pattern: /^https:\/\/[^\s/?#]+\S*$/, expected: 'an https:// URL'},
  DOMAIN: {
    pattern: /^[a-z0-9-]+(\.[a-z0-9-]+)+$/,
    expected: 'a lower-case domain name, without https://',
  },
  PARAMETER: {
    pattern: /^[\w.-]*$/,
    expected: 'a query parameter name, or empty',
  },
};

// The domain of .env.example, and its subdomains.
const PLACEHOLDER_PATTERN = /^(https:\/\/)?([\w-]+\.)*example\.com([:/?#]|$)/i;

const readEnvFile = fileName => {
  const filePath = path.join(__dirname, '..', fileName);
  return existsSync(filePath) ? dotenv.parse(readFileSync(filePath)) : {};
};

/**
 * Returns the value that react-native-dotenv inlines in `mode` for each variable
 * of .env.example.
 */
const readBuildVariables = mode => {
  const fileNames = [
    `.env.${mode}.local`,
    '.env.local',
    `.env.${mode}`,
    '.env',
  ];
  const sources = [process.env, ...fileNames.map(readEnvFile)];
  return Object.fromEntries(
    Object.keys(readEnvFile('.env.example')).map(name => [
      name,
      sources.find(source => source[name])?.[name] ?? '',
    ]),
  );
};

const assertReleaseVariables = variables => {
  const messages = Object.entries(variables).flatMap(([name, value]) => {
    if (PLACEHOLDER_PATTERN.test(value)) {
      return `${name} still has the placeholder "${value}".`;
    }
    const {pattern, expected} = FORMATS_BY_SUFFIX[name.split('_').at(-1)];
    return pattern.test(value)
      ? []
      : `${name} must be ${expected}, but is "${value}".`;
  });
  if (messages.length > 0) {
    throw new Error(
      [
        'Set these variables in .env.production or the environment:',
        ...messages,
      ].join('\n'),
    );
  }
};

module.exports = {assertReleaseVariables, readBuildVariables};
