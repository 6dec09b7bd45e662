import parseUrl from 'url-parse';

// A query can be megabytes long, and Android waits only 250 ms for a navigation decision.
const PREFIX_PATTERN = /^https?:\/\/[^/?#]*/i;

/** @returns {{protocol: string, hostname: string, origin: string}} */
export const parseWebUrl = url => {
  const [prefix = ''] = PREFIX_PATTERN.exec(url) ?? [];
  // url-parse throws on a bare "%" in the user name, which browsers accept.
  const escapedPrefix = prefix.replaceAll('%', '%25');
  const {protocol, hostname, origin} = parseUrl(escapedPrefix, {});
  return {protocol, hostname, origin};
};
