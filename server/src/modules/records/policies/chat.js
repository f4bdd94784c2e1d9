import {sql} from 'drizzle-orm';
import {participants} from '../../../db/schema/chat.js';
import {records} from '../../../db/schema/records.js';
import {WRITE_PRIORITY} from '../../../drive/ownerQueue.js';
import {ApiError} from '../../../errors.js';
import {assertCanSend} from '../../chat/access.js';
import {matchTranscriptReaders} from './reports.js';
import {isAuthor, matchAnyRule} from './rules.js';

const EDIT_WINDOW_MS = 15 * 60_000;

/** The record is in a conversation that the viewer took part in when it was created, and still does. */
export const matchConversationReaders = viewer => sql`exists (
  select from ${participants}
  where ${participants.conversationId} = ${records.scopeId}
    and ${participants.userId} = ${viewer.userId}
    and ${participants.joinedSequence} < ${records.createdSequence}
)`;

const isWithinEditWindow = row =>
  Date.now() - row.createdAt.getTime() <= EDIT_WINDOW_MS;

const validateMessageWrite = async write => {
  if (write.existing && !isWithinEditWindow(write.existing)) {
    throw new ApiError(
      403,
      'edit_window_closed',
      `recordId ${write.existing.id} is older than ${EDIT_WINDOW_MS} ms`,
    );
  }
  await assertCanSend(write);
};

export const CHAT_POLICIES = {
  message: {
    hasScopeParent: true,
    writePriority: WRITE_PRIORITY.message,
    readers: matchConversationReaders,
    mediaReaders: matchAnyRule(
      matchConversationReaders,
      matchTranscriptReaders,
    ),
    canCreate: isAuthor,
    canUpdate: isAuthor,
    canDelete: write => isAuthor(write) && isWithinEditWindow(write.existing),
    validateWrite: validateMessageWrite,
    validateChildWrite: assertCanSend,
  },
};
