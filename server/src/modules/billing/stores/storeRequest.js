import {
  createInvalidReceiptError,
  createStoreUnavailableError,
} from '../errors.js';

const REQUEST_TIMEOUT_MS = 4000;

const fetchJson = async (url, options) => {
  const response = await fetch(url, {
    ...options,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const text = await response.text();
  return {response, body: response.ok && text ? JSON.parse(text) : null};
};

/**
 * Resolves to the JSON body. A status in `rejectionStatuses` means that the store does not know the purchase;
 * any other failure is temporary. Errors omit the URL's path, which holds the purchase token.
 */
export const sendStoreRequest = async (
  url,
  {rejectionStatuses = [], ...options},
) => {
  const {host} = new URL(url);
  const {response, body} = await fetchJson(url, options).catch(error => {
    throw createStoreUnavailableError(
      `Request to ${host} failed with ${error.name}`,
    );
  });
  if (!response.ok) {
    const reason = `${host} answered with status ${response.status}`;
    throw rejectionStatuses.includes(response.status)
      ? createInvalidReceiptError(reason)
      : createStoreUnavailableError(reason);
  }
  return body;
};
