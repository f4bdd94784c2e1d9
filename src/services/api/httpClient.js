import axios from 'axios';
import {AppError} from '../../domain/appError';

export const REQUEST_TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Whether a reverse proxy answered because the server is down. The server's own errors have a `code`. */
const isGatewayError = ({status, data}) =>
  GATEWAY_STATUSES.includes(status) && !data?.code;

const toAppError = ({response, code, message}) => {
  if (!response || isGatewayError(response)) {
    return new AppError(
      code === axios.AxiosError.ETIMEDOUT ? 'timeout' : 'network_error',
      message,
    );
  }
  return new AppError(
    response.data?.code ?? 'internal_error',
    response.data?.message ?? message,
    {
      status: response.status,
      retryAfterSec: Number(response.headers['retry-after']) || undefined,
    },
  );
};

/** An axios instance that sends the session token and rejects with `AppError`. */
export const createHttpClient = ({apiUrl, getToken, onUnauthorized}) => {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  httpClient.interceptors.request.use(config => {
    if (getToken()) {
      config.headers.set('Authorization', `Bearer ${getToken()}`, false);
    }
    return config;
  });

  httpClient.interceptors.response.use(undefined, error => {
    // A late answer to an earlier session's request must not end the current session.
    if (
      error.response?.status === 401 &&
      error.config.headers.Authorization === `Bearer ${getToken()}`
    ) {
      onUnauthorized();
    }
    throw toAppError(error);
  });

  return httpClient;
};

export const getResponseBody = response => response.data;
