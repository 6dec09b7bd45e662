import {z} from 'zod';
import {createTextSchema} from '../forms/schemas.js';

export const MIN_PASSWORD_LENGTH = 12;

/** The schema of a form with `otherFields`, a new password and its repetition. */
export const createNewPasswordSchema = otherFields =>
  z
    .object({
      ...otherFields,
      newPassword: createTextSchema(200).min(
        MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      ),
      repeatedPassword: z.string(),
    })
    .refine(values => values.repeatedPassword === values.newPassword, {
      path: ['repeatedPassword'],
      error: 'This is not the same as the new password.',
    });
