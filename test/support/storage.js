/** Stores `fields` as redux-persist does, which encodes each field separately. */
export const storeSlice = (app, key, fields, version) => {
  const entries = Object.entries({
    ...fields,
    _persist: {version, rehydrated: true},
  }).map(([name, value]) => [name, JSON.stringify(value)]);
  app.adapters.keyValueStorage.values.set(
    key,
    JSON.stringify(Object.fromEntries(entries)),
  );
};

export const storeJsonFiles = (app, contentsByPath) => {
  for (const [path, content] of Object.entries(contentsByPath)) {
    app.adapters.fileStorage.files.set(path, JSON.stringify(content));
  }
};

export const listStoredPaths = (app, directory) =>
  [...app.adapters.fileStorage.files.keys()].filter(path =>
    path.startsWith(`${directory}/`),
  );
