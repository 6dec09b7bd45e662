const FILE_FORMAT_VERSION = 1;

export const writeJsonFile = (fileStorage, path, data) =>
  fileStorage.writeText(
    path,
    JSON.stringify({version: FILE_FORMAT_VERSION, data}),
  );

/** Resolves to null for a file that is missing, unreadable or corrupt. */
export const readJsonFile = async (fileStorage, path) => {
  try {
    const content = JSON.parse(await fileStorage.readText(path));
    return content?.version === FILE_FORMAT_VERSION ? content.data : null;
  } catch {
    return null;
  }
};
