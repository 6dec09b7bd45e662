const INTENT_PATTERN = /^intent:(.*)#Intent;(.*)$/i;

const readField = (fields, name) => {
  const prefix = `${name}=`;
  const field = fields.find(candidate => candidate.startsWith(prefix));
  try {
    return field ? decodeURIComponent(field.slice(prefix.length)) : '';
  } catch {
    return '';
  }
};

/**
 * Parses Android's `intent:<data>#Intent;<name>=<value>;end`, which Linking
 * cannot open. A missing or malformed URL is the empty string.
 *
 * @returns {{appUrl: string, fallbackUrl: string}}
 */
export const parseIntentUrl = url => {
  const [, data = '', fieldList = ''] = INTENT_PATTERN.exec(url) ?? [];
  const fields = fieldList.split(';');
  const scheme = readField(fields, 'scheme');
  return {
    appUrl: scheme ? `${scheme}:${data}` : data,
    fallbackUrl: readField(fields, 'S.browser_fallback_url'),
  };
};
