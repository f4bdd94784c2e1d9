import {resolveMentions} from '../mentions';
import {normalizeName} from '../names';

const POSTS_PER_AD = 8;
const MAX_EXPANDED_LENGTH = 360;
const MAX_EXPANDED_LINE_COUNT = 7;

const selectPostKind = ({media, pollOptions}) => {
  if (pollOptions) {
    return 'poll';
  }
  return media.length > 0 ? 'media' : 'text';
};

/** Converts a draft, `{body, media, mentions, pollOptions?}`, to record data. Blank poll options are dropped. */
export const buildPostData = (draft, members) => ({
  kind: selectPostKind(draft),
  body: draft.body,
  media: draft.media,
  pollOptions: draft.pollOptions?.map(normalizeName).filter(Boolean),
  mentions: resolveMentions(draft, members),
});

/** Returns `posts` with an item of type `ad` after every eighth. */
export const insertAdItems = posts =>
  posts.flatMap((post, index) =>
    (index + 1) % POSTS_PER_AD === 0
      ? [post, {id: `ad-${index}`, type: 'ad'}]
      : post,
  );

export const shouldCollapseText = text =>
  text.length > MAX_EXPANDED_LENGTH ||
  text.split('\n').length > MAX_EXPANDED_LINE_COUNT;

/** An announcement's headline is the first line of its post. */
export const splitHeadline = body => {
  const [headline, ...otherLines] = body.split('\n');
  return {headline, detail: normalizeName(otherLines.join(' '))};
};

/** Splits the members other than the announcement's author by whether they have acknowledged it. */
export const partitionAudience = (announcement, acknowledgements, members) => {
  const userIds = new Set(acknowledgements.map(record => record.authorId));
  const audience = members.filter(
    member => member.userId !== announcement.authorId,
  );
  return {
    acknowledged: audience.filter(member => userIds.has(member.userId)),
    pending: audience.filter(member => !userIds.has(member.userId)),
  };
};
