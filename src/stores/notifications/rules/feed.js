const MAX_NEW_RECORD_AGE_MS = 24 * 60 * 60_000;

// A record that is not on the phone is either new, perhaps edited since, or older than the loaded pages.
const isCreation = ({record, previous}) =>
  Boolean(record.data) &&
  !previous?.data &&
  (record.version === 1 ||
    Date.parse(record.updatedAt) - Date.parse(record.createdAt) <
      MAX_NEW_RECORD_AGE_MS);

const hasMention = (record, userId) =>
  Boolean(record?.data?.mentions?.some(mention => mention.userId === userId));

const describeContent = (postId, record) => ({
  route: {
    name: 'PostDetail',
    params: {postId},
    targetParams:
      record?.type === 'comment' ? {commentId: record.id} : undefined,
  },
  preview: record?.data?.body,
});

/** A post older than the loaded pages is not on the phone. */
const loadPost = async ({records}, id) => {
  if (!records.getRecord(id)) {
    await records.loadNextPage({type: 'post', id, includeChildren: false});
  }
  return records.getRecord(id);
};

const createMentionRule = recordType => ({
  area: 'feed',
  kind: 'mention',
  recordType,
  icon: 'at',
  tone: 'purple',
  matchChange: ({record, previous}, {userId}) =>
    hasMention(record, userId) &&
    !hasMention(previous, userId) &&
    describeContent(record.parentId ?? record.id, record),
});

export const FEED_NOTIFICATION_RULES = [
  createMentionRule('post'),
  createMentionRule('comment'),
  {
    area: 'feed',
    kind: 'post',
    recordType: 'post',
    icon: 'pencil-outline',
    tone: 'blue',
    matchChange: change =>
      isCreation(change) && describeContent(change.record.id, change.record),
  },
  {
    area: 'feed',
    kind: 'comment',
    recordType: 'comment',
    icon: 'comment-outline',
    tone: 'teal',
    matchChange: async (change, org) =>
      isCreation(change) &&
      (await loadPost(org, change.record.parentId))?.authorId === org.userId &&
      describeContent(change.record.parentId, change.record),
  },
  {
    area: 'feed',
    kind: 'announcement',
    recordType: 'announcement',
    icon: 'pin-outline',
    tone: 'primary',
    matchChange: async (change, org) =>
      isCreation(change) &&
      describeContent(
        change.record.parentId,
        await loadPost(org, change.record.parentId),
      ),
  },
];
