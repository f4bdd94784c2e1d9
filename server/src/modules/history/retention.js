import {sql} from 'drizzle-orm';
import {historyEntries, orgs} from '../../db/schema/orgs.js';

export const purgeExpiredHistory = async ({db}) => {
  await db.execute(sql`
    delete from ${historyEntries} using ${orgs}
    where ${orgs.id} = ${historyEntries.orgId}
      and ${historyEntries.at} < now() - make_interval(days => ${orgs.historyRetentionDays})`);
};

export const historyJobs = [
  {
    name: 'purge_expired_history',
    schedule: '30 3 * * *',
    run: purgeExpiredHistory,
  },
];
