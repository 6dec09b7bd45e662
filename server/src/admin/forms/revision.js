import {z} from 'zod';

/**
 * `revision` is that of the record when the form was opened. The button that
 * overwrites a colleague's version adds `replacedRevision`.
 */
export const revisionFields = {
  revision: z.string(),
  replacedRevision: z.string(),
};

/**
 * Tells why a form for an existing record cannot be saved over `storedRecord`,
 * which is undefined after a deletion.
 *
 * @returns {'deleted' | 'changed' | undefined}
 */
export const detectConflict = (values, storedRecord) => {
  if (!storedRecord) {
    return 'deleted';
  }
  const baseRevision = values.replacedRevision || values.revision;
  return baseRevision === String(storedRecord.revision) ? undefined : 'changed';
};
