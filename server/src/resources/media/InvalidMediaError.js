/** A file that the library rejects. The message is written for editors. */
export class InvalidMediaError extends Error {}

export const createCorruptFileError = (kind, cause) =>
  new InvalidMediaError(
    `This ${kind} is damaged or incomplete. Export or download it again, then upload the new copy.`,
    {cause},
  );

/** Runs `decodeFile`, and reports a decoder's failure as a corrupt file of `kind`. */
export const withCorruptFileError = async (kind, decodeFile) => {
  try {
    return await decodeFile();
  } catch (error) {
    throw error instanceof InvalidMediaError || error.syscall
      ? error
      : createCorruptFileError(kind, error);
  }
};
