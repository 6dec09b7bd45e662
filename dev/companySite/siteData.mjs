import {readYamlFile} from '../seed/dataFiles.mjs';

export const PRODUCTS = await readYamlFile('products.yaml');
export const MEMBERS = await readYamlFile('members.yaml');
export const EVENTS = await readYamlFile('events.yaml');

export const TEST_ACCOUNT = {
  ...MEMBERS[0],
  email: 'clara@example.com',
  password: 'linden-honey',
};

/** Omits unknown `slugs`. */
export const findProducts = slugs =>
  slugs.flatMap(slug => PRODUCTS.find(product => product.slug === slug) ?? []);
