export const keyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

// Files are entries of the Cache API, which has no 5 MB limit.
const openFiles = () => caches.open('files');

export const fileStorage = {
  readText: async path => {
    const response = await (await openFiles()).match(`/${path}`);
    return response ? response.text() : null;
  },
  writeText: async (path, text) =>
    (await openFiles()).put(`/${path}`, new Response(text)),
  importFile: async (path, sourceUri) => {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openFiles()).put(`/${path}`, new Response(blob));
  },
  getFileUri: async path => {
    const response = await (await openFiles()).match(`/${path}`);
    return URL.createObjectURL(await response.blob());
  },
  removeFile: async path => (await openFiles()).delete(`/${path}`),
  listFileNames: async directory => {
    const prefix = `${location.origin}/${directory}/`;
    const requests = await (await openFiles()).keys();
    return requests
      .filter(({url}) => url.startsWith(prefix))
      .map(({url}) => url.slice(prefix.length));
  },
};
