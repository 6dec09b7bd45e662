import camelCase from 'lodash-es/camelCase';

const VARIABLE_PREFIX = 'TILIA_';

const entries = Object.entries(import.meta.env)
  .filter(([name]) => name.startsWith(VARIABLE_PREFIX))
  .map(([name, value]) => [
    camelCase(name.slice(VARIABLE_PREFIX.length)),
    value,
  ]);

/** The values of .env.development, with the API behind the preview's own origin. */
export const previewConfig = {
  ...Object.fromEntries(entries),
  apiUrl: location.origin,
};
