// These functions write files named by content hash to `outputDirectory`, and
// return fields of a Media entry. They change nothing in the library.
import {detectMediaKind} from './detectMediaKind.js';

// Imported on demand, so that only a job process loads the decoders.
const importProcessor = kind =>
  kind === 'video'
    ? import('./video/prepareVideo.js')
    : import('./image/prepareImage.js');

/** Throws an InvalidMediaError for a file that is unsupported, corrupt or too large. */
export const prepareMedia = async ({sourcePath, outputDirectory}) => {
  const kind = await detectMediaKind(sourcePath);
  const {prepareUpload} = await importProcessor(kind);
  return {kind, ...(await prepareUpload(sourcePath, outputDirectory))};
};

/** Prepares the renditions and measurements that an entry of version 1.0.0 lacks. */
export const prepareMediaUpgrade = async ({
  kind,
  storedPath,
  outputDirectory,
}) => {
  const {prepareUpgrade} = await importProcessor(kind);
  return prepareUpgrade(storedPath, outputDirectory);
};
