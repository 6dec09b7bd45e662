import {InvalidMediaError} from '../../resources/media/InvalidMediaError.js';
import {MAX_MEGABYTES_BY_KIND} from '../../resources/media/limits.js';
import {storeMedia} from '../../resources/media/storeMedia.js';
import {getUploadName, withUploadedFile} from '../forms/withUploadedFile.js';
import {JobMemoryError} from '../jobs/jobErrors.js';
import {runJob} from '../jobs/runJob.js';

const prepareInJob = async (options, {signal, logger}) => {
  try {
    return await runJob({name: 'prepareMedia', options, signal});
  } catch (error) {
    logger.warn({reason: (error.cause ?? error).message}, 'upload not stored');
    throw error instanceof JobMemoryError
      ? new InvalidMediaError(
          'Reading this file takes more memory than the server allows. Export it at a smaller size, an image preferably as JPEG.',
          {cause: error},
        )
      : error;
  }
};

/** Adds the request's file to the media library, and returns its entry. */
export const storeUpload = (dependencies, request) =>
  withUploadedFile(
    dependencies,
    {request, maxMegabytes: MAX_MEGABYTES_BY_KIND.video},
    (file, signal) =>
      storeMedia(dependencies, {
        sourcePath: file.path,
        originalName: getUploadName(file),
        prepareFiles: options =>
          prepareInJob(options, {signal, logger: dependencies.logger}),
      }),
  );
