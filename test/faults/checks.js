import difference from 'lodash/difference';
import {listAllowedValues} from './ledger';

const getValue = record => record?.data.body ?? record?.data.emoji ?? null;

const listReaderViews = (views, {readerIds}) =>
  views.filter(view => !readerIds || readerIds.includes(view.userId));

const findLostWrites = ({ledger, views}) =>
  ledger.listRecords().flatMap(record =>
    listReaderViews(views, record).flatMap(({userId, recordsById}) => {
      // The parent's own entry decides whether it may be absent.
      const isParentDeleted =
        ledger.getRecord(record.parentId) && !recordsById.has(record.parentId);
      const allowedValues = isParentDeleted
        ? [null]
        : listAllowedValues(record);
      const value = getValue(recordsById.get(record.id));
      return allowedValues.includes(value)
        ? []
        : `userId ${userId} has ${value} for ${record.type} ${record.id}, expected one of ${JSON.stringify(allowedValues)}`;
    }),
  );

/** A write applied twice makes a record that nobody wrote, or more versions than the record had writes. */
const findDuplicatedWrites = ({ledger, views}) =>
  views.flatMap(({recordsById}) =>
    [...recordsById.values()].flatMap(({id, type, version}) => {
      const writeCount = ledger.getRecord(id)?.writes.length ?? 0;
      return version <= writeCount
        ? []
        : `${type} ${id} has version ${version} after ${writeCount} writes`;
    }),
  );

const findUndecryptableContent = ({views, unreadableMediaRefs}) => [
  ...views.flatMap(({userId, unreadableRecords}) =>
    unreadableRecords.map(
      ({id, type, unreadableReason}) =>
        `userId ${userId} cannot read ${type} ${id}: ${unreadableReason}`,
    ),
  ),
  ...unreadableMediaRefs.map(ref => `mediaRef ${ref} cannot be read`),
];

const findUnequalRecords = ({ledger, views}) =>
  ledger.listRecords().flatMap(record => {
    const states = listReaderViews(views, record).map(({recordsById}) => {
      const {version, createdSequence, data} = recordsById.get(record.id) ?? {};
      return JSON.stringify({version, createdSequence, data});
    });
    return new Set(states).size <= 1
      ? []
      : `${record.type} ${record.id} differs between phones: ${states.join(' ')}`;
  });

/** Returns the violations of each guarantee, as lists of messages. */
export const findViolations = observation => {
  const {storedFileIds, referencedFileIds, internalErrors} = observation;
  return {
    lostWrites: findLostWrites(observation),
    duplicatedWrites: findDuplicatedWrites(observation),
    undecryptableContent: findUndecryptableContent(observation),
    unequalRecords: findUnequalRecords(observation),
    orphanedFiles: difference(storedFileIds, referencedFileIds),
    missingFiles: difference(referencedFileIds, storedFileIds),
    internalErrors,
  };
};
