import {z} from 'zod';
import {SEARCH_MAX_LENGTH} from '../apiSpec.js';
import {splitSearchTerms} from '../text/search.js';
import {PageError} from './errorPages.js';
import {readFormValues} from './forms/formValues.js';

const DEFAULT_PAGE_SIZE = 20;

const commonQuerySchema = z.object({
  q: z.string(),
  page: z.coerce.number().int().min(1).max(10_000_000).catch(1),
});

/** A query parameter that narrows a list. An unknown value selects everything. */
export const createFilterSchema = values => z.enum(values).catch(undefined);

/**
 * Loads the page of a list that the request's query selects, for the macros of
 * views/macros/lists.njk.
 *
 * @param {import('express').Request} request
 * @param {{filterFields?: object, pageSize?: number}} options
 * @param {(filter: object) => Promise<{items: object[], totalCount: number}>} listItems
 *   Gets the values of `filterFields`, and searchTerms, limit and offset.
 */
export const loadListPage = async (
  request,
  {filterFields = {}, pageSize = DEFAULT_PAGE_SIZE},
  listItems,
) => {
  const schema = commonQuerySchema.extend(filterFields);
  const {page: requestedPage, ...query} = schema.parse(
    readFormValues(schema, request.query),
  );
  if (query.q.length > SEARCH_MAX_LENGTH) {
    throw new PageError(
      400,
      `A search has at most ${SEARCH_MAX_LENGTH} characters.`,
    );
  }

  const loadPage = async page => {
    const offset = (page - 1) * pageSize;
    const result = await listItems({
      ...query,
      searchTerms: splitSearchTerms(query.q),
      limit: pageSize,
      offset,
    });
    const pageCount = Math.max(1, Math.ceil(result.totalCount / pageSize));
    return page > pageCount
      ? loadPage(pageCount)
      : {...result, page, pageCount, offset};
  };

  const url = request.baseUrl + request.path;
  return {
    ...(await loadPage(requestedPage)),
    url,
    query,
    isFiltered: Object.values(query).some(Boolean),
    /** The URL of this list with one parameter changed. */
    buildUrl: (name, value) => {
      const entries = Object.entries({...query, [name]: value});
      return `${url}?${new URLSearchParams(entries.filter(entry => entry[1]))}`;
    },
  };
};

/** The filtered list that a confirmation form came from, or else the section's whole list. */
export const resolveListUrl = (request, section) => {
  const {returnTo} = readFormValues(
    z.object({returnTo: z.string()}),
    request.body,
  );
  return returnTo.startsWith(`${section.url}?`) ? returnTo : section.url;
};
