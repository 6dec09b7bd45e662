// A kept card is a PNG and a JSON file. It exists once the JSON file does, so that
// one is written last and removed first.
import {readJsonFile, writeJsonFile} from '../persistence/jsonFiles';
import {keptCardFormat} from './keptCardFormat';

const DIRECTORY = 'cards';

const getImagePath = id => `${DIRECTORY}/${id}.png`;
const getDataPath = id => `${DIRECTORY}/${id}.json`;

const addFileFields = async (fileStorage, id, data) => ({
  ...data,
  id,
  imageUri: await fileStorage.getFileUri(getImagePath(id)),
});

const listIds = (fileNames, extension) =>
  fileNames
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => fileName.slice(0, -extension.length));

/** Also removes the images that a terminated process left without their JSON file. */
export const readKeptCards = async fileStorage => {
  const fileNames = await fileStorage.listFileNames(DIRECTORY);
  const ids = listIds(fileNames, '.json');
  const orphanIds = listIds(fileNames, '.png').filter(id => !ids.includes(id));
  await Promise.allSettled(
    orphanIds.map(id => fileStorage.removeFile(getImagePath(id))),
  );

  const keptCards = await Promise.all(
    ids.map(async id => {
      const data = await readJsonFile(
        fileStorage,
        getDataPath(id),
        keptCardFormat,
      );
      return data && addFileFields(fileStorage, id, data);
    }),
  );
  return keptCards.filter(Boolean);
};

export const removeKeptCard = async (fileStorage, id) => {
  await fileStorage.removeFile(getDataPath(id));
  await fileStorage.removeFile(getImagePath(id));
};

/** Resolves to the kept card, with a copy of the PNG at `captureUri`. */
export const writeKeptCard = async (fileStorage, {id, captureUri, ...data}) => {
  try {
    await fileStorage.importFile(getImagePath(id), captureUri);
    await writeJsonFile(fileStorage, getDataPath(id), keptCardFormat, data);
  } catch (error) {
    await removeKeptCard(fileStorage, id);
    throw error;
  }
  return addFileFields(fileStorage, id, data);
};
