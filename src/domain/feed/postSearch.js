import {createSearchMatcher} from '../search';

/** The body of a post or a comment, followed by a poll's options. */
export const getSearchableText = ({data: {body, pollOptions = []}}) =>
  [body, ...pollOptions].join(' · ');

/** Returns the posts and comments among `records` whose text or author match `query`, newest first. */
export const searchPosts = (records, query, getMemberName) => {
  const matchesQuery = createSearchMatcher(query);
  return records
    .filter(record =>
      matchesQuery(
        `${getMemberName(record.authorId)} ${getSearchableText(record)}`,
      ),
    )
    .sort((first, second) => second.createdSequence - first.createdSequence);
};
