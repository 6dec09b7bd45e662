import {createEditor} from '../../server/src/resources/editors/passwords.js';

export const DEMO_EDITOR = {
  email: 'editor@example.com',
  password: 'linden-blossom',
};

/** Creates the development account of the back office, unless it exists. */
export const seedEditor = ({pool}) => createEditor(pool, DEMO_EDITOR);
