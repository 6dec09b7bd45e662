/**
 * The picked photo, or else the profile's unless it is hidden.
 *
 * @returns {?import('../../../store/studio/keptCardFormat').CardPhoto}
 */
export const getDraftPhoto = (
  {photoFileName, isProfilePhotoHidden, photoCrop},
  profilePhotoUrl,
) => {
  const source =
    photoFileName ?? (isProfilePhotoHidden ? null : profilePhotoUrl);
  return source
    ? {
        source,
        isPicked: Boolean(photoFileName),
        crop: photoCrop?.source === source ? photoCrop : null,
      }
    : null;
};
