export const isWebUrl = url => /^https?:\/\//i.test(url);

export const isContactUrl = url => /^(mailto|tel):/i.test(url);

/** Appends `path`, which starts with "/", to `baseUrl` and any path that it has. */
export const joinUrl = (baseUrl, path) => baseUrl.replace(/\/$/, '') + path;

/** The API gives its own media as paths, and other images as absolute URLs. */
export const resolveMediaUrl = (apiUrl, url) =>
  url.startsWith('/') ? joinUrl(apiUrl, url) : url;
