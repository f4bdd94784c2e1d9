import {eq, getTableColumns, sql} from 'drizzle-orm';
import {definePreparedQuery} from '../../db/preparedQueries.js';
import {recordMutations, records} from '../../db/schema/records.js';
import {createIdConflictError} from '../../errors.js';

const upsertRow = definePreparedQuery('upsert_record', db => {
  // Inside `sql`, a placeholder bypasses the column's encoder, which throws for a null timestamp.
  const values = Object.fromEntries(
    Object.keys(getTableColumns(records)).map(name => [
      name,
      sql`${sql.placeholder(name)}`,
    ]),
  );
  return db
    .insert(records)
    .values({...values, version: 1})
    .onConflictDoUpdate({
      target: records.id,
      set: {...values, version: sql`${records.version} + 1`},
      setWhere: eq(records.orgId, values.orgId),
    })
    .returning();
});

export const insertMutation = definePreparedQuery('insert_mutation', db =>
  db.insert(recordMutations).values({
    recordId: sql.placeholder('recordId'),
    mutationId: sql.placeholder('mutationId'),
  }),
);

/** Creates or updates the index row of an authorized write, at the next sequence number. */
export const saveIndexRow = async (
  transaction,
  {member, record, existing},
  {mutationId, keyId},
  file,
) => {
  const sequence = await transaction.allocateSequences(1);
  const now = new Date();
  const [row] = await upsertRow(transaction.db, {
    ...record,
    ...file,
    orgId: transaction.org.id,
    updatedBy: member.userId,
    mutationId,
    keyId,
    sequence,
    createdSequence: existing?.createdSequence ?? sequence,
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
    isDeleted: false,
  });
  if (!row) {
    throw createIdConflictError('recordId', record.id);
  }
  await insertMutation(transaction.db, {recordId: row.id, mutationId});
  return row;
};
