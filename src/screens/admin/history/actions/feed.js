const defineRemoval = type => ({
  category: 'content',
  icon: 'trash-can-outline',
  tone: 'red',
  describeEntry: ({entry, t, getMemberName}) => ({
    text: t(`feed.history.${type}Removed`, {
      name: getMemberName(entry.details.authorId),
    }),
  }),
});

export const FEED_HISTORY_ACTIONS = {
  'post.deleted': defineRemoval('post'),
  'comment.deleted': defineRemoval('comment'),
  'announcement.created': {
    category: 'content',
    icon: 'pin-outline',
    tone: 'primary',
    recordType: 'announcement',
    includeChildren: false,
    describeEntry: ({record, t}) => ({
      text: t('feed.history.pinned'),
      route: record && {name: 'PostDetail', params: {postId: record.parentId}},
    }),
  },
  'announcement.deleted': {
    category: 'content',
    icon: 'pin-off-outline',
    tone: 'primary',
    describeEntry: ({t}) => ({text: t('feed.history.unpinned')}),
  },
};
