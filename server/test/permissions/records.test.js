import {describe, expect, it} from 'vitest';
import {RECORD_POLICIES} from '../../src/modules/records/policies/index.js';
import {buildRecord, buildUpdate} from '../support/factories.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  putRecord,
} from '../support/requests.js';
import {setUpServer} from '../support/testServer.js';
import {attemptAsEachActor} from './actors.js';
import {RECORD_CASES} from './recordTypes.js';

const server = setUpServer();

const REFUSAL_CODES = [
  'not_member',
  'org_paused',
  'forbidden',
  'not_found',
  'parent_not_found',
  'leave_not_pending',
];

/** Fails the test on an error that is no refusal, so that a malformed request cannot pass as one. */
const isAllowed = ({status, body}) => {
  if (status >= 300) {
    expect(REFUSAL_CODES).toContain(body.code);
  }
  return status < 300;
};

const canReadRecord = async (actor, org, {id, type}) => {
  const responses = await Promise.all(
    [{since: 0}, {type}].map(query => listRecords(actor, org, query)),
  );
  return responses
    .filter(isAllowed)
    .some(({body}) => body.records.some(record => record.id === id));
};

const listAllowedOperations = async ({actor, org, record}) =>
  [
    (await canReadRecord(actor, org, record)) && 'read',
    isAllowed(await putRecord(actor, buildUpdate(record))) && 'update',
    isAllowed(await deleteRecord(actor, record)) && 'delete',
  ].filter(Boolean);

it('has a case for every record type', () => {
  expect(Object.keys(RECORD_CASES).sort()).toEqual(
    Object.keys(RECORD_POLICIES).sort(),
  );
});

describe.each(Object.entries(RECORD_CASES))(
  'a record of type %s',
  (type, {creators, operationsByRole, arrangeFields}) => {
    const arrangeRouting = async (fixture, author) => ({
      type,
      ...(await arrangeFields?.({...fixture, author})),
    });

    it(`is created by: ${creators.join(', ')}`, async () => {
      const results = await attemptAsEachActor(server, {
        arrange: async fixture => ({
          routing: await arrangeRouting(fixture, fixture.member),
        }),
        makeAttempt: async ({actor, org, routing}) =>
          isAllowed(await putRecord(actor, buildRecord(org, actor, routing))),
      });

      expect(Object.keys(results).filter(name => results[name])).toEqual(
        creators,
      );
    });

    it('allows others only the operations of their role', async () => {
      const results = await attemptAsEachActor(server, {
        arrange: async fixture => ({
          record: await createRecord(
            fixture.org,
            fixture.owner,
            await arrangeRouting(fixture, fixture.owner),
          ),
        }),
        makeAttempt: listAllowedOperations,
      });

      expect(results).toEqual({
        outsider: [],
        removedMember: [],
        pausedMember: operationsByRole.member,
        ...operationsByRole,
      });
    });
  },
);
