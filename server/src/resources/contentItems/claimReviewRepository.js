export const listReviewedClaims = async (pool, {itemId, lang}) => {
  const {rows} = await pool.query(
    'SELECT lang, sentence FROM claim_reviews WHERE item_id = $1 AND lang = $2',
    [itemId, lang],
  );
  return rows;
};

/** The revision holds who reviewed the claims, and when. */
export const recordClaimReviews = (client, {itemId, revision, claims}) =>
  client.query(
    `INSERT INTO claim_reviews (item_id, revision, lang, sentence)
     SELECT $1, $2, lang, sentence
     FROM jsonb_to_recordset($3) claim (lang text, sentence jsonb)`,
    [itemId, revision, JSON.stringify(claims)],
  );
