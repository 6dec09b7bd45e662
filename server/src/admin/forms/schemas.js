import {z} from 'zod';
import {formatNumber} from '../formatters.js';

export const createTextSchema = maxLength =>
  z.string().max(maxLength, {
    error: ({input}) =>
      `Use at most ${formatNumber(maxLength)} characters. This has ${formatNumber(input.length)}.`,
  });

/** Reports `message`, if there is one, for the field at `path` inside a superRefine. */
export const addFieldError = (context, path, message) => {
  if (message) {
    context.addIssue({code: 'custom', path, message});
  }
};

/**
 * Returns an error message unless every path is an image of the library.
 *
 * @param {Map<string, import('../../resources/media/repository.js').Media>} mediaByPath
 */
export const checkImagePaths = (mediaByPath, paths) =>
  paths.every(path => mediaByPath.get(path)?.kind === 'image')
    ? undefined
    : 'An image that you chose is no longer in the media library. Choose another.';
