import {InvalidMediaError} from '../../resources/media/InvalidMediaError.js';
import {ProfilesLockedError} from '../../resources/profiles/editingRepository.js';
import {InvalidImportError} from '../../resources/profiles/import/InvalidImportError.js';

const ERROR_CLASSES = {
  InvalidImportError,
  InvalidMediaError,
  ProfilesLockedError,
};

// A message between processes keeps neither an error's class nor its own properties.
export const serializeError = error => {
  const {message, stack, code, syscall, problems} = error;
  return {
    className: error.constructor.name,
    message,
    stack,
    code,
    syscall,
    problems,
  };
};

export const deserializeError = ({className, ...fields}) =>
  Object.setPrototypeOf(fields, (ERROR_CLASSES[className] ?? Error).prototype);
