// The members that an import has read stay in a temporary table, so that the
// server's memory does not grow with the file.

const TABLE_SCAN_TIMEOUT_MS = 5 * 60_000;

/** For a statement over all members. The pool's timeouts suit only one batch. */
const queryAllMembers = async (client, text, values) => {
  await client.query(`SET LOCAL statement_timeout = ${TABLE_SCAN_TIMEOUT_MS}`);
  return client.query({text, values, query_timeout: TABLE_SCAN_TIMEOUT_MS});
};

/** Runs `callback` in the client's transaction, then undoes its changes. */
export const withRollback = async (client, callback) => {
  await client.query('SAVEPOINT before_callback');
  const result = await callback();
  await client.query('ROLLBACK TO before_callback');
  return result;
};

export const createImportTable = client =>
  client.query(
    `CREATE TEMPORARY TABLE imported_members (
       member_id text COLLATE "C" PRIMARY KEY,
       row_number integer NOT NULL,
       value_hash uuid NOT NULL,
       subdomain text COLLATE "C"
     ) ON COMMIT DROP`,
  );

const BATCH_SQL = `
  SELECT member_id, row_number, md5(value)::uuid AS value_hash, subdomain
  FROM unnest($1::text[], $2::integer[], $3::text[], $4::text[])
    AS batch (member_id, row_number, value, subdomain)`;

const serializeValues = member =>
  [
    member.displayName,
    member.referralUrl,
    member.photoUrl,
    member.verifiedSubdomain,
  ].join('\n');

/**
 * Records `members`, and returns those whose ID occurred in an earlier row.
 *
 * @returns {Promise<{memberId: string, rowNumber: number, firstRowNumber: number,
 *   isIdentical: boolean}[]>}
 */
export const recordImportedMembers = async (client, members) => {
  const values = [
    members.map(member => member.memberId),
    members.map(member => member.rowNumber),
    members.map(serializeValues),
    members.map(member => member.verifiedSubdomain),
  ];
  const {rowCount} = await client.query(
    `INSERT INTO imported_members ${BATCH_SQL} ON CONFLICT DO NOTHING`,
    values,
  );
  if (rowCount === members.length) {
    return [];
  }
  // The table has no statistics. LIMIT keeps the planner from scanning all of it.
  const {rows} = await client.query(
    `SELECT batch.member_id AS "memberId", batch.row_number AS "rowNumber",
       first.row_number AS "firstRowNumber",
       first.value_hash = batch.value_hash AS "isIdentical"
     FROM (${BATCH_SQL}) batch,
       LATERAL (SELECT * FROM imported_members WHERE member_id = batch.member_id LIMIT 1) first
     WHERE first.row_number <> batch.row_number`,
    values,
  );
  return rows;
};

const IS_MISSING_SQL =
  'NOT EXISTS (SELECT FROM imported_members WHERE member_id = profiles.member_id)';

/**
 * Lists the rows whose subdomain belongs to an earlier row or, with
 * `includesMissing`, to a missing member. `otherRowNumber` is null for the latter.
 */
export const listSharedSubdomains = async (
  client,
  {includesMissing, limit},
) => {
  const {rows} = await queryAllMembers(
    client,
    `WITH holders AS (
       SELECT subdomain, member_id, row_number FROM imported_members
       UNION ALL
       SELECT verified_subdomain, member_id, NULL FROM profiles WHERE $1 AND ${IS_MISSING_SQL}
     ), ranked AS (
       SELECT subdomain, member_id AS "memberId", row_number AS "rowNumber",
         first_value(member_id) OVER same_subdomain AS "otherMemberId",
         first_value(row_number) OVER same_subdomain AS "otherRowNumber"
       FROM holders WHERE subdomain IS NOT NULL
       WINDOW same_subdomain AS (PARTITION BY subdomain ORDER BY row_number NULLS FIRST)
     )
     SELECT * FROM ranked WHERE "rowNumber" IS NOT NULL AND "memberId" <> "otherMemberId"
     ORDER BY "rowNumber" LIMIT $2`,
    [includesMissing, limit],
  );
  return rows;
};

/** Deletes the profiles that the file lacks, and returns their count. */
export const deleteMissingProfiles = async client => {
  const {rowCount} = await queryAllMembers(
    client,
    `DELETE FROM profiles WHERE ${IS_MISSING_SQL}`,
  );
  return rowCount;
};
