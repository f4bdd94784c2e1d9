import {lte} from 'drizzle-orm';
import {authFlows, sessions} from '../db/schema/accounts.js';
import {invites} from '../db/schema/orgs.js';
import {expireUnattachedMedia} from '../modules/media/attachments.js';

const deleteExpiredRows = async ({db}) => {
  for (const table of [authFlows, sessions, invites]) {
    await db.delete(table).where(lte(table.expiresAt, new Date()));
  }
};

export const cleanupJobs = [
  {name: 'delete_expired_rows', schedule: '* * * * *', run: deleteExpiredRows},
  {
    name: 'delete_unreferenced_files',
    schedule: '* * * * *',
    run: context => context.fileCleaner.deleteDueFiles(),
  },
  {
    name: 'expire_unattached_media',
    schedule: '15 * * * *',
    run: expireUnattachedMedia,
  },
];
