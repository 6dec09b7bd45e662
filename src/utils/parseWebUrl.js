import parseUrl from 'url-parse';

/** @returns {{protocol: string, hostname: string, origin: string}} */
export const parseWebUrl = url => {
  // url-parse throws on a bare "%" in the user name, which browsers accept.
  const {protocol, hostname, origin} = parseUrl(url.replaceAll('%', '%25'), {});
  return {protocol, hostname, origin};
};
