const IDLE_TIMEOUT_MS = 30_000;

/** A failure whose message is written for editors. */
export class RequestError extends Error {}

export const readCsrfToken = page =>
  page.querySelector('meta[name="csrf-token"]').content;

/** Calls `onTimeout` when `request` has transferred nothing for IDLE_TIMEOUT_MS. */
const watchForIdleTimeout = (request, onTimeout) => {
  let timer;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, IDLE_TIMEOUT_MS);
  };
  request.addEventListener('loadstart', restartTimer);
  request.upload.addEventListener('progress', restartTimer);
  request.addEventListener('progress', restartTimer);
  request.addEventListener('loadend', () => clearTimeout(timer));
};

/**
 * Sends a GET request, or a POST request when there is a `body`. It uses
 * XMLHttpRequest because fetch reports no upload progress. A request with
 * `onProgress` has no timeout: a file can take minutes to process.
 *
 * @returns {Promise<{status: number, url: string, text: string, page: Document}>}
 */
export const sendRequest = (
  url,
  {body, csrfToken = readCsrfToken(document), onProgress, signal} = {},
) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.setRequestHeader('X-Requested-With', 'XMLHttpRequest');
    request.setRequestHeader('X-CSRF-Token', csrfToken);
    request.upload.addEventListener('progress', ({loaded, total}) =>
      onProgress?.(loaded / total),
    );
    request.addEventListener('load', () =>
      resolve({
        status: request.status,
        url: request.responseURL,
        text: request.response,
        page: new DOMParser().parseFromString(request.response, 'text/html'),
      }),
    );
    request.addEventListener('error', () =>
      reject(
        new RequestError(
          'The server cannot be reached. Check your connection, then try again.',
        ),
      ),
    );
    if (!onProgress) {
      watchForIdleTimeout(request, () => {
        reject(
          new RequestError(
            'The server did not respond in time. Nothing on this page is lost, and it is safe to try again.',
          ),
        );
        request.abort();
      });
    }
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => {
      reject(signal.reason);
      request.abort();
    });
    request.send(body);
  });

/** Builds the error that carries the message of the response's error page. */
export const createResponseError = ({page, status}) =>
  new RequestError(
    page.querySelector('.error-page [data-message]')?.textContent ??
      `The server responded with error ${status}. Try again in a moment.`,
  );

/** Returns the element of the response's page, or throws the response's error. */
export const selectFromResponse = (response, selector) => {
  const element = response.page.querySelector(selector);
  if (!element) {
    throw createResponseError(response);
  }
  return element;
};

const createRetryButton = onRetry =>
  Object.assign(document.createElement('button'), {
    type: 'button',
    className: 'button compact',
    textContent: 'Retry',
    onclick: onRetry,
  });

/**
 * Runs `action`, and shows its RequestError in the dialog or page around
 * `element`, with a Retry button if there is an `onRetry`.
 */
export const reportRequestErrors = async (element, action, {onRetry} = {}) => {
  const banner = element
    .closest('dialog, main')
    .querySelector('[data-request-error]');
  banner.hidden = true;
  banner.querySelector('button')?.remove();
  try {
    await action();
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    banner.hidden = false;
    banner.querySelector('p').textContent = error.message;
    if (onRetry) {
      banner.append(createRetryButton(onRetry));
    }
    banner.scrollIntoView({block: 'nearest'});
  }
};

export const encodeForm = (form, submitter) =>
  new URLSearchParams(new FormData(form, submitter));
