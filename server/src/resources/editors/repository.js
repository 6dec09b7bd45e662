/**
 * @typedef {object} Editor
 * @property {string} id
 * @property {string} email
 * @property {'translator' | 'editor' | 'administrator'} role
 * @property {string[]} languages Those of a translator.
 * @property {string | null} passwordHash Null until an invitation is accepted.
 * @property {number} passwordRevision
 */

const EDITOR_COLUMNS = `
  id, email, role, languages,
  password_hash AS "passwordHash", password_revision AS "passwordRevision"`;

/** @returns {Promise<Editor | undefined>} */
const queryEditor = async (pool, text, values) => {
  const {rows} = await pool.query(text, values);
  return rows[0];
};

/** Returns undefined when `email` belongs to another editor. */
export const insertEditor = (
  pool,
  {email, role, languages = [], passwordHash},
) =>
  queryEditor(
    pool,
    `INSERT INTO editors (email, role, languages, password_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${EDITOR_COLUMNS}`,
    [email.toLowerCase(), role, languages, passwordHash],
  );

export const findEditorByEmail = (pool, email) =>
  queryEditor(pool, `SELECT ${EDITOR_COLUMNS} FROM editors WHERE email = $1`, [
    email.toLowerCase(),
  ]);

/** Returns undefined once the editor is removed or has a newer password. */
export const findSessionEditor = (pool, {id, passwordRevision}) =>
  queryEditor(
    pool,
    `SELECT ${EDITOR_COLUMNS} FROM editors WHERE id = $1 AND password_revision = $2`,
    [id, passwordRevision],
  );

/** Invalidates the editor's sessions and link. Returns undefined for an unknown `email`. */
export const updatePasswordHash = (pool, {email, passwordHash}) =>
  queryEditor(
    pool,
    `UPDATE editors SET password_hash = $2, password_revision = password_revision + 1,
       link_token_hash = NULL
     WHERE email = $1
     RETURNING ${EDITOR_COLUMNS}`,
    [email.toLowerCase(), passwordHash],
  );

export const recordSignIn = (pool, {id, now}) =>
  pool.query('UPDATE editors SET last_sign_in_at = $2 WHERE id = $1', [
    id,
    now,
  ]);
