// Version 1.0.0 produced every file in DIRECTORY, so none of them is ever edited.
import {readFileSync} from 'node:fs';

export const DIRECTORY = new URL('version1.0.0/', import.meta.url);

const readJson = fileName =>
  JSON.parse(readFileSync(new URL(fileName, DIRECTORY)));

/** The bodies of its API at INITIAL_TIME, by the URL that its app requests. */
export const RECORDED_RESPONSES = readJson('responses.json');

export const {sessionCookie: SESSION_COOKIE, items: CONTENT_ITEMS} =
  readJson('backOffice.json');
