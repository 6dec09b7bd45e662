/** A file that the library refuses. The message is written for editors. */
export class InvalidMediaError extends Error {}

export const createCorruptFileError = (kind, cause) =>
  new InvalidMediaError(
    `This ${kind} is damaged or incomplete. Export or download it again, then upload the new copy.`,
    {cause},
  );
