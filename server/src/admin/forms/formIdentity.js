import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {readFormValues} from './formValues.js';

/**
 * The hidden fields of a record's form.
 *
 * @typedef {object} FormIdentity
 * @property {number} revision That of the record when the form was opened; 0 for
 *   a new record.
 * @property {string} formId Tells a form's own earlier saves from a concurrent
 *   editor's. It is also the ID of a new record, so a repeated submission finds
 *   the record that the first one created.
 */

export const revisionSchema = z.coerce.number().pipe(z.int32().min(0)).catch(0);

const identitySchema = z.object({
  revision: revisionSchema,
  formId: z.uuid().catch(() => randomUUID()),
});

/** @returns {FormIdentity} */
export const createFormIdentity = storedRecord => ({
  revision: storedRecord?.revision ?? 0,
  formId: randomUUID(),
});

/** @returns {FormIdentity} */
export const readFormIdentity = body =>
  identitySchema.parse(readFormValues(identitySchema, body));
