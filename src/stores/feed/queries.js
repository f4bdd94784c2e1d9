// A page includes each post's reactions, votes and comments, so it is small.
export const FEED_QUERY = {type: 'post', limit: 10};

export const SEARCH_QUERY = {type: 'post', limit: 100, includeChildren: false};

/** The newest announcement is the pinned one. */
export const ANNOUNCEMENT_QUERY = {type: 'announcement'};
