export const createFakeKeyValueStorage = () => {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
  };
};

export const createFakeFileStorage = () => {
  const files = new Map();
  return {
    files,
    readText: async path => files.get(path) ?? null,
    writeText: async (path, text) => {
      files.set(path, text);
    },
    importFile: async (path, sourceUri) => {
      files.set(path, `copy of ${sourceUri}`);
    },
    getFileUri: async path => `file:///documents/${path}`,
    removeFile: async path => {
      files.delete(path);
    },
    listFileNames: async directory =>
      [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
  };
};
