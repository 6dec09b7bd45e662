/** `memberId` is case-insensitive. */
export const findProfile = async (pool, memberId) => {
  const {rows} = await pool.query({
    name: 'findProfile',
    text: `
      SELECT member_id AS "memberId", display_name AS "displayName",
        photo_url AS "photoUrl", referral_url AS "referralUrl",
        verified_subdomain AS "verifiedSubdomain"
      FROM profiles
      WHERE member_id = $1`,
    values: [memberId.toUpperCase()],
  });
  return rows[0];
};
