import {createSearchMatcher, normalizeSearchText} from '../search';

const LEADING_WORD_COUNT = 8;
const EXCERPT_WORD_COUNT = 40;

const getPostText = ({body, pollOptions = []}) =>
  [body, ...pollOptions].join(' · ');

/** Returns the `posts` whose text, poll options or author match `query`, newest first. */
export const searchPosts = (posts, query, getMemberName) => {
  const matchesQuery = createSearchMatcher(query);
  return posts
    .filter(post =>
      matchesQuery(`${getMemberName(post.authorId)} ${getPostText(post.data)}`),
    )
    .reverse();
};

/** Returns the `{text, isMatch}` words around the first match of `query` in a post's data. */
export const buildExcerpt = (postData, query) => {
  const terms = normalizeSearchText(query).split(/\s+/);
  const words = getPostText(postData)
    .split(/\s+/)
    .map(text => ({
      text,
      isMatch: terms.some(term => normalizeSearchText(text).includes(term)),
    }));
  const start = Math.max(
    0,
    words.findIndex(word => word.isMatch) - LEADING_WORD_COUNT,
  );
  const excerpt = words.slice(start, start + EXCERPT_WORD_COUNT);
  return start > 0 ? [{text: '…', isMatch: false}, ...excerpt] : excerpt;
};
