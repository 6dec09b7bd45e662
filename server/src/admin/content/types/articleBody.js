import MarkdownIt from 'markdown-it';
import {z} from 'zod';
import {isHttpUrl} from '../../../text/httpUrl.js';

const MAX_BODY_KILOBYTES = 200;

// The reader's parser leaves a forbidden link as text. This one finds every link.
const permissiveParser = new MarkdownIt();
permissiveParser.validateLink = () => true;

export const isWithinBodyLimit = source =>
  Buffer.byteLength(source) <= MAX_BODY_KILOBYTES * 1024;

export const articleBodySchema = z
  .string()
  .refine(
    isWithinBodyLimit,
    `The text is longer than the limit of ${MAX_BODY_KILOBYTES} KB.`,
  );

/** Lists the targets of the body's links, and those of its images and videos. */
export const listBodyTargets = source => {
  const tokens = isWithinBodyLimit(source)
    ? permissiveParser.parse(source, {}).flatMap(token => token.children ?? [])
    : [];
  const listAttribute = (type, name) =>
    tokens
      .filter(token => token.type === type)
      .map(token => token.attrGet(name));
  return {
    links: listAttribute('link_open', 'href'),
    mediaPaths: listAttribute('image', 'src'),
  };
};

/** Returns an error message for the first target that readers could not open. */
export const checkBodyTargets = ({links, mediaPaths}, mediaByPath) => {
  const invalidLink = links.find(link => !isHttpUrl(link));
  if (invalidLink !== undefined) {
    return `The link “${invalidLink}” must be a full address that starts with https:// or http://.`;
  }
  const unknownPath = mediaPaths.find(path => !mediaByPath.has(path));
  if (unknownPath !== undefined) {
    return `“${unknownPath}” is not a path in the media library. Insert images and videos with the toolbar.`;
  }
  return undefined;
};
