import {randomBytes} from 'node:crypto';
import argon2 from 'argon2';
import {
  findEditorByEmail,
  insertEditor,
  updatePasswordHash,
} from './repository.js';

// OWASP's argon2id parameters. The library's default takes 64 MB per hash.
const hashPassword = password =>
  argon2.hash(password, {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1});

export const generatePassword = () => randomBytes(12).toString('hex');

/** Returns undefined when `email` belongs to another editor. */
export const createEditor = async (pool, {email, password}) =>
  insertEditor(pool, {email, passwordHash: await hashPassword(password)});

/** Signs the editor out everywhere. Returns undefined for an unknown `email`. */
export const changePassword = async (pool, {email, password}) =>
  updatePasswordHash(pool, {email, passwordHash: await hashPassword(password)});

/** Returns the editor with these credentials, or undefined. */
export const authenticateEditor = async (pool, {email, password}) => {
  const editor = await findEditorByEmail(pool, email);
  if (!editor) {
    // The response time must not reveal whether the account exists.
    await hashPassword(password);
    return undefined;
  }
  const isMatch = await argon2.verify(editor.passwordHash, password);
  return isMatch ? editor : undefined;
};
