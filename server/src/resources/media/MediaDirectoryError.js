/** MEDIA_DIRECTORY cannot be changed. The message is written for editors. */
export class MediaDirectoryError extends Error {}

const STATES_BY_ERROR_CODE = {
  EACCES: 'read-only',
  EDQUOT: 'full',
  ENOSPC: 'full',
  EPERM: 'read-only',
  EROFS: 'read-only',
};

/** Runs `changeFiles`, and names a full or read-only directory as its failure's cause. */
export const withMediaDirectoryError = async changeFiles => {
  try {
    return await changeFiles();
  } catch (error) {
    const state = STATES_BY_ERROR_CODE[error.code];
    if (!state) {
      throw error;
    }
    throw new MediaDirectoryError(
      `The server’s media directory is ${state}. Ask the server’s administrator to check MEDIA_DIRECTORY, then try again.`,
      {cause: error},
    );
  }
};
