import {createEditor} from '../../server/src/resources/editors/passwords.js';

const password = 'linden-blossom';

export const DEMO_ACCOUNTS = {
  administrator: {email: 'manager@example.com', password},
  editor: {email: 'editor@example.com', password},
  translator: {
    email: 'translator@example.com',
    password,
    languages: ['cs', 'de', 'fr'],
  },
};

export const DEMO_EDITOR = DEMO_ACCOUNTS.editor;

/** Creates the development account of each role, unless it exists. */
export const seedAccounts = async ({pool}) => {
  for (const [role, account] of Object.entries(DEMO_ACCOUNTS)) {
    await createEditor(pool, {...account, role});
  }
};
