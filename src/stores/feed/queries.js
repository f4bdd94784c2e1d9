// A page includes each post's reactions, votes and comments, so it is small.
export const FEED_QUERY = {type: 'post', limit: 10};

// Search pages posts and comments separately and without children, so it downloads no reactions or votes.
export const SEARCH_QUERY = {type: 'post', limit: 100, includeChildren: false};
export const COMMENT_SEARCH_QUERY = {
  type: 'comment',
  limit: 250,
  includeChildren: false,
};

/** The newest announcement is the pinned one. */
export const ANNOUNCEMENT_QUERY = {type: 'announcement'};
