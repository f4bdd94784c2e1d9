import {queryDatabase} from '../../server/dev/database';
import {listRecordFiles} from '../../src/domain/records';
import {retryUntilSuccess} from './environment';

const TYPES = ['post', 'comment', 'reaction', 'message'];
const PAGE_SIZE = 500;

/** Catches up and loads the pages that the phone lacks. Cached pages are not fetched again, so a stale one shows. */
const observePhone = async ({org, userId}) => {
  await retryUntilSuccess(async () => {
    await org.synchronize();
    await org.records.loadAllPages({type: 'post', limit: PAGE_SIZE});
    await org.records.loadAllPages({type: 'message', limit: PAGE_SIZE});
  });
  const records = TYPES.flatMap(type => org.records.listRecords(type));
  return {
    userId,
    recordsById: new Map(records.map(record => [record.id, record])),
    unreadableRecords: [...TYPES, 'member_profile'].flatMap(type =>
      org.records.listUnreadableRecords(type),
    ),
  };
};

const listPostFiles = ({org}) =>
  org.records.listRecords('post').flatMap(listRecordFiles);

const listUnreadableMediaRefs = async phone => {
  const files = listPostFiles(phone);
  const results = await Promise.allSettled(
    files.map(phone.org.media.getFileUri),
  );
  return files
    .filter((file, index) => results[index].status === 'rejected')
    .map(file => file.ref);
};

/**
 * Runs the cleanup jobs as if every reservation had expired. Returns the files in the folder,
 * and the files of the live records, of the media that their content names, and of the archives.
 */
const observeFiles = async ({backend, owner, orgId, driveFolderId}) => {
  const runSql = (...args) => queryDatabase(backend.databaseUrl, ...args);
  const [instance] = backend.instances;
  const listReferencedIds = async () => {
    const rows = await runSql(
      `select drive_file_id as id from records where org_id = $1
       union select drive_file_id from archives where org_id = $1
       union select drive_file_id from media where id = any($2) order by id`,
      [orgId, listPostFiles(owner).map(file => file.ref)],
    );
    return rows.map(row => row.id).filter(Boolean);
  };

  await runSql("update media set created_at = 'epoch' where record_id is null");
  await instance.runJob('expire_unattached_media');
  await instance.runJob('build_archives');
  await runSql("update unreferenced_files set delete_after = 'epoch'");
  await instance.runJob('delete_unreferenced_files');

  const assertNoPendingFiles = async () => {
    const {length} = await runSql('select from unreferenced_files');
    if (length > 0) {
      throw new Error(`${length} files still await deletion`);
    }
  };
  await assertNoPendingFiles();
  const referencedFileIds = await listReferencedIds();
  const storedFiles = backend.google.fileStore.listFiles(driveFolderId);
  await assertNoPendingFiles();
  if (String(referencedFileIds) !== String(await listReferencedIds())) {
    throw new Error('A scheduled job changed the files during the observation');
  }
  return {referencedFileIds, storedFileIds: storedFiles.map(file => file.id)};
};

/** Collects what the checks examine. The outboxes must be empty. */
export const observeEnvironment = async environment => ({
  ledger: environment.ledger,
  internalErrors: environment.internalErrors,
  views: await Promise.all(environment.phones.map(observePhone)),
  unreadableMediaRefs: await listUnreadableMediaRefs(environment.owner),
  ...(await retryUntilSuccess(() => observeFiles(environment))),
});
