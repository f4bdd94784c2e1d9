import {AxiosError} from 'axios';
import {createHttpClient} from '../httpClient';

/** Resolves to the error of a request that axios rejects with `axiosCode` and, if given, `response`. */
const getRequestError = ({axiosCode, response, onRequest, ...options}) => {
  const httpClient = createHttpClient({getToken: () => 'token', ...options});
  httpClient.defaults.adapter = async config => {
    onRequest?.();
    throw new AxiosError(
      'Request failed',
      axiosCode,
      config,
      null,
      response && {headers: {}, ...response},
    );
  };
  return httpClient.get('/me').catch(error => error);
};

it.each([
  [AxiosError.ERR_NETWORK, 'network_error'],
  [AxiosError.ETIMEDOUT, 'timeout'],
])('maps %s to %s', async (axiosCode, expectedCode) => {
  expect(await getRequestError({axiosCode})).toMatchObject({
    code: expectedCode,
  });
});

it.each([502, 503, 504])(
  "maps a reverse proxy's %i to network_error",
  async status => {
    const response = {status, data: '<h1>No upstream</h1>'};

    expect(await getRequestError({response})).toMatchObject({
      code: 'network_error',
    });
  },
);

it("keeps the code and Retry-After of the server's own 503", async () => {
  const response = {
    status: 503,
    data: {code: 'drive_busy'},
    headers: {'retry-after': '7'},
  };

  expect(await getRequestError({response})).toMatchObject({
    code: 'drive_busy',
    retryAfterSec: 7,
  });
});

it('ends the session on a 401', async () => {
  const onUnauthorized = jest.fn();

  await getRequestError({response: {status: 401}, onUnauthorized});

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it("ignores a 401 for an earlier session's token", async () => {
  const onUnauthorized = jest.fn();
  let token = 'earlier';

  await getRequestError({
    response: {status: 401},
    getToken: () => token,
    onRequest: () => {
      token = 'current';
    },
    onUnauthorized,
  });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
