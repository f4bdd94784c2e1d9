import {historyEntries} from '../../db/schema/orgs.js';

/** `entry` is `{actorId, action, targetRef?, details?, viewerIds?}`. `details` holds ids and setting values, never content. */
export const addHistoryEntry = ({db, org}, entry) =>
  db.insert(historyEntries).values({orgId: org.id, ...entry});
