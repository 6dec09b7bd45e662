import {findMediaByPaths} from '../../../resources/media/repository.js';
import {analyzeMarkdown} from '../../../text/markdown.js';
import {buildSearchText} from '../../../text/search.js';
import {createTextSchema} from '../../forms/schemas.js';
import {summarizeVersion} from '../versions.js';

const analyzeBody = async (pool, source) => {
  const {text, mediaTargets, error} = analyzeMarkdown(source);
  const mediaByPath = await findMediaByPaths(pool, mediaTargets);
  const unknownPath = mediaTargets.find(path => !mediaByPath.has(path));
  return {
    text,
    mediaPaths: mediaTargets,
    error:
      unknownPath === undefined
        ? error
        : `“${unknownPath}” is not in the media library. Insert images and videos with the toolbar.`,
  };
};

const analyzePlainText = (text, maxLength) => ({
  text,
  mediaPaths: [],
  error: createTextSchema(maxLength).safeParse(text).error?.issues[0].message,
});

/**
 * Parses the fields of one language once, for everything that a save needs.
 * `text` is all that a reader sees, and `errors` are by field name.
 */
export const analyzeVersion = async (pool, contentType, fields) => {
  const results = await Promise.all(
    contentType.versionFields.map(async field => ({
      field,
      ...(field.format === 'markdown'
        ? await analyzeBody(pool, fields[field.name])
        : analyzePlainText(fields[field.name], field.maxLength)),
    })),
  );
  const searchable = results.filter(({field}) => !field.isExcludedFromSearch);
  return {
    ...summarizeVersion(contentType, fields),
    mediaPaths: results.flatMap(({mediaPaths}) => mediaPaths),
    searchText: buildSearchText(...searchable.map(({text}) => text)),
    text: results.map(({text}) => text).join('\n'),
    errors: Object.fromEntries(
      results.map(({field, error}) => [field.name, error]),
    ),
  };
};
