// The members that an import has read stay in a temporary table, so that the
// server's memory does not grow with the file.

export const createImportTable = client =>
  client.query(
    `CREATE TEMPORARY TABLE imported_members (
       member_id text COLLATE "C" PRIMARY KEY,
       row_number integer NOT NULL,
       value_hash uuid NOT NULL
     ) ON COMMIT DROP`,
  );

const BATCH_SQL = `
  SELECT member_id, row_number, md5(value)::uuid AS value_hash
  FROM unnest($1::text[], $2::integer[], $3::text[]) AS batch (member_id, row_number, value)`;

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
