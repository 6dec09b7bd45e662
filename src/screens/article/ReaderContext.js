import {createContext} from 'react';

/**
 * What the photos and videos inside the Markdown tree need from the reader.
 *
 * @type {import('react').Context<{
 *   photos: {url: string, caption: string}[],
 *   mediaByUrl: Map<string, import('../../services/api/types').BodyMedia>,
 *   posterUrl: string | null,
 *   isOffline: boolean,
 * }>}
 */
export const ReaderContext = createContext(null);
