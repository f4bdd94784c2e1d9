import {describe, expect, it} from 'vitest';
import {terminateConnections} from '../dev/database.js';
import {isConnectionError} from '../src/db/connection.js';
import {setUpServer} from './support/testServer.js';

describe('a lost database connection', () => {
  const {backend, createUser, sendRequest} = setUpServer();

  /** The connection that the pool hands out next fails its first statement. */
  const breakNextConnection = () =>
    backend.context.db.$client.once('acquire', client =>
      client.connection.stream.destroy(),
    );

  it('returns to the pool when BEGIN fails', async () => {
    const {db} = backend.context;
    breakNextConnection();

    await expect(db.transaction(async () => {})).rejects.toThrow('begin');

    expect(db.$client.totalCount).toBe(db.$client.idleCount);
  });

  it('is answered 503 with Retry-After', async () => {
    const user = await createUser();
    breakNextConnection();

    const {status, headers} = await user.sendRequest('GET', '/orgs');

    expect([status, headers.get('retry-after')]).toEqual([503, '2']);
  });

  it('fails the health check', async () => {
    await sendRequest('GET', '/health');
    breakNextConnection();

    expect((await sendRequest('GET', '/health')).status).toBe(503);
  });

  it('is replaced by a new one', async () => {
    const user = await createUser();

    await terminateConnections(backend.databaseUrl);

    await expect
      .poll(async () => (await user.sendRequest('GET', '/orgs')).status)
      .toBe(200);
  });
});

it.each(['ECONNREFUSED', 'EAI_AGAIN', 'ENETUNREACH', '57P01'])(
  'treats error code %s as an outage',
  code => {
    expect(isConnectionError({code})).toBe(true);
  },
);
