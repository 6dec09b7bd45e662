/**
 * An account as the Team page shows it.
 *
 * @typedef {object} Person
 * @property {string} id
 * @property {string} email
 * @property {string} role
 * @property {string[]} languages Those of a translator.
 * @property {boolean} isPending The invitation has not been accepted.
 * @property {Date | null} invitedAt
 * @property {Date | null} linkExpiresAt
 * @property {Date | null} lastSignInAt
 */

export class LastAdministratorError extends Error {}

const PERSON_COLUMNS = `
  id, email, role, languages, password_hash IS NULL AS "isPending", invited_at AS "invitedAt",
  link_expires_at AS "linkExpiresAt", last_sign_in_at AS "lastSignInAt"`;

/** @returns {Promise<Person[]>} By role, with pending invitations last. */
export const listPeople = async pool => {
  const {rows} = await pool.query(
    `SELECT ${PERSON_COLUMNS} FROM editors ORDER BY password_hash IS NULL, role, email`,
  );
  return rows;
};

/** @returns {Promise<Person | undefined>} */
export const findPerson = async (pool, id) => {
  const {rows} = await pool.query(
    `SELECT ${PERSON_COLUMNS} FROM editors WHERE id = $1`,
    [id],
  );
  return rows[0];
};

/**
 * Adds a pending account, or replaces a pending one. Returns undefined when
 * `email` belongs to an active account.
 *
 * @returns {Promise<Person | undefined>}
 */
export const saveInvitation = async (pool, {email, role, languages, now}) => {
  const {rows} = await pool.query(
    `INSERT INTO editors (email, role, languages, invited_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET role = $2, languages = $3, invited_at = $4
     WHERE editors.password_hash IS NULL
     RETURNING ${PERSON_COLUMNS}`,
    [email.toLowerCase(), role, languages, now],
  );
  return rows[0];
};

// The row locks keep two administrators from removing each other at the same time.
const rejectLastAdministrator = async (client, id) => {
  const {rows} = await client.query(
    `SELECT id FROM editors WHERE role = 'administrator' AND password_hash IS NOT NULL
     ORDER BY id FOR UPDATE`,
  );
  if (rows.length === 1 && rows[0].id === id) {
    throw new LastAdministratorError(
      `Account ${id} is the last administrator.`,
    );
  }
};

/** Call it in a transaction. Throws a LastAdministratorError. */
export const updateRole = async (client, {id, role, languages}) => {
  if (role !== 'administrator') {
    await rejectLastAdministrator(client, id);
  }
  await client.query(
    'UPDATE editors SET role = $2, languages = $3 WHERE id = $1',
    [id, role, languages],
  );
};

/** Call it in a transaction. Throws a LastAdministratorError. */
export const deletePerson = async (client, id) => {
  await rejectLastAdministrator(client, id);
  await client.query('DELETE FROM editors WHERE id = $1', [id]);
};
