import {randomBytes} from 'node:crypto';
import argon2 from 'argon2';
import {
  findEditorByEmail,
  insertEditor,
  updatePasswordHash,
} from './repository.js';

// Above OWASP's minimum for argon2id. 32 MB is the smallest block that glibc always
// returns to the system; every thread of the pool would keep a smaller one.
const hashPassword = password =>
  argon2.hash(password, {memoryCost: 32 * 1024, timeCost: 2, parallelism: 1});

export const generatePassword = () => randomBytes(12).toString('hex');

/** Returns undefined when `email` belongs to another editor. */
export const createEditor = async (pool, {password, ...account}) =>
  insertEditor(pool, {
    role: 'administrator',
    ...account,
    passwordHash: await hashPassword(password),
  });

/** Signs the editor out everywhere. Returns undefined for an unknown `email`. */
export const changePassword = async (pool, {email, password}) =>
  updatePasswordHash(pool, {email, passwordHash: await hashPassword(password)});

/** Returns the editor with these credentials, or undefined. */
export const authenticateEditor = async (pool, {email, password}) => {
  const editor = await findEditorByEmail(pool, email);
  if (!editor?.passwordHash) {
    // The response time must not reveal whether the account exists.
    await hashPassword(password);
    return undefined;
  }
  const isMatch = await argon2.verify(editor.passwordHash, password);
  return isMatch ? editor : undefined;
};
