import {eq} from 'drizzle-orm';
import {orgs} from '../../db/schema/orgs.js';
import {addHistoryEntry} from '../history/entries.js';
import {requireAdmin} from '../orgs/access.js';
import {runOrgTransaction} from '../orgs/transaction.js';

const getHistoryAction = (settingName, value) =>
  ({
    name: 'org.renamed',
    isPaused: value ? 'org.paused' : 'org.resumed',
    historyRetentionDays: 'org.retention_changed',
  })[settingName];

export const updateSettings = (context, orgId, actorId, settings) =>
  runOrgTransaction(context, orgId, async transaction => {
    const {db, org} = transaction;
    await requireAdmin(db, orgId, actorId);
    const changes = Object.entries(settings).filter(
      ([name, value]) => org[name] !== value,
    );
    if (changes.length === 0) {
      return;
    }
    await db.update(orgs).set(settings).where(eq(orgs.id, orgId));
    for (const [name, value] of changes) {
      await addHistoryEntry(transaction, {
        actorId,
        action: getHistoryAction(name, value),
        details: {previousValue: org[name], value},
      });
    }
    transaction.notifyOrgChanged();
  });
