import {beforeAll, describe, expect, it, vi} from 'vitest';
import {forwardPort} from '../../dev/forwardPort.mjs';
import {setUpBackend} from '../support/backend';

// A second loopback address stands in for the computer's address on a network.
const DEV_HOST = '127.0.0.2';

it.each(['', 'localhost', '127.0.0.1', '0.0.0.0', '127.0.0.2:8081'])(
  'refuses to forward from the host %j',
  async host => {
    await expect(forwardPort(host, 0)).rejects.toThrow(
      'must be an IPv4 address',
    );
  },
);

// macOS assigns only 127.0.0.1 to its loopback interface.
describe.skipIf(process.platform === 'darwin')('with forwarded ports', () => {
  const {backend, createPhone} = setUpBackend({publicHost: DEV_HOST});

  const createRemotePhone = () =>
    createPhone({apiUrl: backend.apiUrl.replace('localhost', DEV_HOST)});

  beforeAll(async () => {
    const servers = await Promise.all(
      [backend.apiUrl, backend.googleUrl].map(url =>
        forwardPort(DEV_HOST, Number(new URL(url).port)),
      ),
    );
    return () => servers.forEach(server => server.close());
  });

  it('sends the sign-in browser only to DEV_HOST', async () => {
    const phone = await createRemotePhone();
    await phone.client.session.signOut();
    const openAuthorization = vi.spyOn(
      phone.adapters.authBrowser,
      'openAuthorization',
    );

    await phone.signIn();

    const {hostname, searchParams} = new URL(
      openAuthorization.mock.lastCall[0],
    );
    expect(hostname).toBe(DEV_HOST);
    expect(new URL(searchParams.get('redirect_uri')).hostname).toBe(DEV_HOST);
  });

  it('opens the WebSocket through DEV_HOST', async () => {
    const phone = await createRemotePhone();

    await expect.poll(phone.client.realtime.isOpen).toBe(true);
  });
});
