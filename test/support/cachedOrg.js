import {randomUUID} from 'node:crypto';
import {createMemoryStorage} from '../../dev/node/memoryStorage';
import {parseRecordData} from '../../src/domain/records';
import {createRecordCache} from '../../src/services/sync/recordCache';
import {getQueryKey} from '../../src/services/sync/recordQuery';
import {createClient} from '../../src/stores/client';
import {openOrgClient} from '../../src/stores/org/orgClient';

const ORG_ID = randomUUID();
const CREATED_AT = '2027-01-04T09:00:00.000Z';

const buildMember = (displayName, role) => ({
  userId: randomUUID(),
  displayName,
  role,
  status: 'active',
  teamIds: [],
});

const SIGNED_IN_MEMBER = buildMember('Tom Whitlock', 'member');
export const OTHER_MEMBER = buildMember('Maya Okafor', 'admin');

const DEFAULT_SNAPSHOT = {
  id: ORG_ID,
  name: 'Harbourside Runners',
  ownerId: OTHER_MEMBER.userId,
  plan: 'free',
  status: 'active',
  role: SIGNED_IN_MEMBER.role,
  isPaused: false,
  memberCount: 2,
  members: [SIGNED_IN_MEMBER, OTHER_MEMBER],
  keyGrants: [],
};

let nextSequence = 1;

/** A committed record by `OTHER_MEMBER`, newer than every record built before it. */
export const buildCachedRecord = ({type, data, ...fields}) => ({
  id: randomUUID(),
  type,
  parentId: null,
  scopeId: ORG_ID,
  authorId: OTHER_MEMBER.userId,
  version: 1,
  sequence: nextSequence,
  createdSequence: nextSequence++,
  createdAt: CREATED_AT,
  data: parseRecordData(type, data),
  ...fields,
});

/**
 * Opens the app's real organisation client on a phone whose cache holds `records` and every page of
 * `loadedQueries`. Its requests are never answered, so writes stay pending.
 */
export const openCachedOrg = async ({
  adapters,
  snapshot,
  records = [],
  loadedQueries = [],
}) => {
  const {userId} = SIGNED_IN_MEMBER;
  const client = createClient({
    apiUrl: 'http://127.0.0.1',
    adapters: {
      keychain: createMemoryStorage(),
      storage: createMemoryStorage(),
      ...adapters,
    },
  });
  client.httpClient.defaults.adapter = () => new Promise(() => {});
  client.session.store.setState({user: {id: userId}});

  const storage = client.storage.getNamespace(`cache/${userId}/${ORG_ID}`);
  await storage.setItem('snapshot', {
    snapshot: {...DEFAULT_SNAPSHOT, ...snapshot},
    refreshedAtMs: Date.parse(CREATED_AT),
  });
  const cache = createRecordCache(storage.getNamespace('records'));
  records.forEach(cache.putRecord);
  cache.updateProgress({
    cursor: nextSequence,
    queries: Object.fromEntries(
      loadedQueries.map(query => [
        getQueryKey(query),
        {cursor: 0, hasMore: false},
      ]),
    ),
  });
  await cache.saveChanges();
  return openOrgClient(client, ORG_ID);
};
