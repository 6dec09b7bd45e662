import axios from 'axios';
import {GET_RESPONSE_SCHEMAS} from './schemas';

const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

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
 * @property {'unreachable' | 'rejected'} kind
 *   'unreachable' means that the API did not respond, although a proxy or a
 *   Wi-Fi login page may have. 'rejected' is any other 4xx or 5xx response.
 * @property {string} method
 * @property {string} route
 * @property {number} [status] Absent when no response arrived.
 * @property {import('./types').Problem['code']} [code]
 */

const expandRoute = (route, pathParams) =>
  route.replace(/{(\w+)}/g, (placeholder, name) =>
    encodeURIComponent(pathParams[name]),
  );

// 'passthrough' accepts the fields that a newer server adds.
const isExpectedResponse = ({status, data}, {method, route}) =>
  method === 'GET'
    ? status === 200 &&
      GET_RESPONSE_SCHEMAS[route].try(data, {mode: 'passthrough'}).ok
    : status === 204;

const classifyResponse = ({status, data}) => {
  // A gateway's own JSON error can have a numeric `code`.
  const code = typeof data?.code === 'string' ? data.code : undefined;
  const isFromGateway = GATEWAY_STATUSES.includes(status) && !code;
  return status < 400 || isFromGateway
    ? {kind: 'unreachable', status}
    : {kind: 'rejected', status, code};
};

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
      if (!response) {
        return {error: {kind: 'unreachable', method, route}};
      }
      return isExpectedResponse(response, {method, route})
        ? {data: response.data}
        : {error: {...classifyResponse(response), method, route}};
    },
  };
};
