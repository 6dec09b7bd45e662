import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} ApiRequest
 * @property {keyof import('./types').paths} route A path template, such as '/newsletters/{id}'.
 * @property {'GET' | 'PUT' | 'DELETE'} [method]
 * @property {Record<string, string>} [pathParams]
 * @property {object} [queryParams]
 * @property {object} [body]
 */

/**
 * A failure holds no parameter values, so it is safe to put in a crash report.
 *
 * @typedef {object} ApiFailure
 * @property {'unreachable' | 'rejected'} kind 'rejected' means a 4xx or 5xx response.
 * @property {string} method
 * @property {string} route
 * @property {number} [status]
 * @property {import('./types').Problem['code']} [code]
 */

const expandRoute = (route, pathParams) =>
  route.replace(/{(\w+)}/g, (placeholder, name) =>
    encodeURIComponent(pathParams[name]),
  );

// axios leaves a body that is not JSON as a string. That is how a truncated
// response and a Wi-Fi login page with status 200 arrive.
const isApiResponse = ({status, data}) =>
  status === 204 || (typeof data === 'object' && data !== null);

export const createHttpClient = ({apiUrl}) => {
  const client = axios.create({
    baseURL: apiUrl,
    // Android would otherwise attach the cookies of the embedded web.
    withCredentials: false,
    validateStatus: null,
  });

  /** Resolves to null when no response arrives. */
  const fetchResponse = async options => {
    // The `timeout` option of axios covers only idle time on iOS.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await client.request({...options, signal: controller.signal});
    } catch {
      return null;
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    /**
     * @param {ApiRequest} request
     * @returns {Promise<{data: any} | {error: ApiFailure}>} Never rejects.
     */
    sendRequest: async ({
      method = 'GET',
      route,
      pathParams,
      queryParams,
      body,
    }) => {
      const response = await fetchResponse({
        method,
        url: expandRoute(route, pathParams),
        params: queryParams,
        data: body,
      });
      if (response?.status >= 400) {
        const {status, data} = response;
        return {
          error: {kind: 'rejected', method, route, status, code: data?.code},
        };
      }
      return response && isApiResponse(response)
        ? {data: response.data}
        : {error: {kind: 'unreachable', method, route}};
    },
  };
};
