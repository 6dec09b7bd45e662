import {z} from 'zod';

const MAX_URL_LENGTH = 2000;

// URL parsing alone would accept "https:example.com" and inner whitespace.
const httpUrlSchema = z
  .url()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\/[^\s\p{C}/\\][^\s\p{C}\\]*$/iu);

export const isHttpUrl = text => httpUrlSchema.safeParse(text).data === text;

export const HTTP_URL_MESSAGE =
  'Enter a full link that starts with https:// or http:// and has no spaces.';
