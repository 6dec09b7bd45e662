/**
 * Returns the `queryFn` of one item, whose data is null after a 404 with
 * `notFoundCode`. As data, null replaces an earlier result; an error would not.
 * A 404 with another code can come from a proxy, and stays an error.
 */
export const createItemQueryFn =
  (notFoundCode, buildRequest) =>
  async (queryArg, api, extraOptions, baseQuery) => {
    const result = await baseQuery(buildRequest(queryArg));
    return result.error?.code === notFoundCode ? {data: null} : result;
  };
