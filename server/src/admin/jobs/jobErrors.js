import {InvalidMediaError} from '../../resources/media/InvalidMediaError.js';
import {ProfilesLockedError} from '../../resources/profiles/editingRepository.js';
import {InvalidImportError} from '../../resources/profiles/import/InvalidImportError.js';
import {RemovalLimitError} from '../../resources/profiles/import/RemovalLimitError.js';

/** The job process exceeded a memory limit. */
export class JobMemoryError extends Error {}

const ERROR_CLASSES = {
  InvalidImportError,
  InvalidMediaError,
  ProfilesLockedError,
  RemovalLimitError,
};

// A message between processes keeps neither an error's class nor its own properties.
export const serializeError = error => {
  const {message, stack, code, syscall, problems, cause} = error;
  return {
    className: error.constructor.name,
    fields: {message, stack, code, syscall, problems},
    cause: cause && serializeError(cause),
  };
};

export const deserializeError = ({className, fields, cause}) =>
  Object.setPrototypeOf(
    {...fields, cause: cause && deserializeError(cause)},
    (ERROR_CLASSES[className] ?? Error).prototype,
  );
