import {withTransaction} from '../../db/withTransaction.js';
import {buildLikePatterns, buildSearchText} from '../../text/search.js';

export class ProfilesLockedError extends Error {}

/**
 * Runs `callback` in the only transaction that may change profiles. Throws a
 * ProfilesLockedError instead of waiting for an import to finish.
 */
export const withProfileLock = (pool, callback) =>
  withTransaction(pool, async client => {
    const {rows} = await client.query(
      `SELECT pg_try_advisory_xact_lock(hashtext('profiles')) AS "isAcquired"`,
    );
    if (!rows[0].isAcquired) {
      throw new ProfilesLockedError(
        'Another transaction is changing profiles.',
      );
    }
    return callback(client);
  });

/**
 * Inserts or updates `profiles`, whose member IDs are distinct and upper-case.
 * An optional field that no profile has keeps its stored values.
 *
 * @param {{memberId: string, displayName: string, referralUrl: string,
 *   photoUrl?: string | null, verifiedSubdomain?: string | null}[]} profiles
 * @returns {Promise<{addedCount: number, updatedCount: number}>}
 */
export const saveProfiles = async (pool, profiles) => {
  const {rows} = await pool.query(
    `WITH saved AS (
       INSERT INTO profiles AS stored
         (member_id, display_name, referral_url, photo_url, verified_subdomain, search_text)
       SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[])
       ON CONFLICT (member_id) DO UPDATE SET
         display_name = excluded.display_name,
         referral_url = excluded.referral_url,
         photo_url = CASE WHEN $7 THEN excluded.photo_url ELSE stored.photo_url END,
         verified_subdomain =
           CASE WHEN $8 THEN excluded.verified_subdomain ELSE stored.verified_subdomain END,
         search_text = excluded.search_text
       WHERE stored.display_name <> excluded.display_name
         OR stored.referral_url <> excluded.referral_url
         OR ($7 AND stored.photo_url IS DISTINCT FROM excluded.photo_url)
         OR ($8 AND stored.verified_subdomain IS DISTINCT FROM excluded.verified_subdomain)
       RETURNING xmax = 0 AS is_inserted
     )
     SELECT count(*) FILTER (WHERE is_inserted)::integer AS "addedCount",
       count(*) FILTER (WHERE NOT is_inserted)::integer AS "updatedCount"
     FROM saved`,
    [
      profiles.map(profile => profile.memberId),
      profiles.map(profile => profile.displayName),
      profiles.map(profile => profile.referralUrl),
      profiles.map(profile => profile.photoUrl),
      profiles.map(profile => profile.verifiedSubdomain),
      profiles.map(profile =>
        buildSearchText(profile.memberId, profile.displayName),
      ),
      profiles.some(profile => profile.photoUrl !== undefined),
      profiles.some(profile => profile.verifiedSubdomain !== undefined),
    ],
  );
  return rows[0];
};

const buildPageSql = table => `
  SELECT ARRAY(SELECT member_id FROM ${table} ORDER BY member_id LIMIT $1 OFFSET $2) AS ids,
    (SELECT count(*)::integer FROM ${table}) AS "totalCount"`;

const ALL_IDS_SQL = buildPageSql('profiles');

// MATERIALIZED makes a search one sequential scan instead of a walk along the index.
const MATCHING_IDS_SQL = `
  WITH matching AS MATERIALIZED (SELECT member_id FROM profiles WHERE search_text LIKE ALL ($3))
  ${buildPageSql('matching')}`;

/** Lists one page of profiles by member ID. */
export const listProfiles = async (pool, {searchTerms, limit, offset}) => {
  const page = await (searchTerms.length > 0
    ? pool.query(MATCHING_IDS_SQL, [
        limit,
        offset,
        buildLikePatterns(searchTerms),
      ])
    : pool.query(ALL_IDS_SQL, [limit, offset]));
  const [{ids, totalCount}] = page.rows;
  const {rows: items} = await pool.query(
    `SELECT member_id AS "memberId", display_name AS "displayName",
       referral_url AS "referralUrl", verified_subdomain AS "verifiedSubdomain"
     FROM profiles WHERE member_id = ANY ($1) ORDER BY member_id`,
    [ids],
  );
  return {items, totalCount};
};

export const deleteProfile = (client, memberId) =>
  client.query('DELETE FROM profiles WHERE member_id = $1', [memberId]);
