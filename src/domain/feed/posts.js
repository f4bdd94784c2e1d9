import {resolveMentions} from '../mentions';
import {normalizeName} from '../names';
import {MIN_POLL_OPTION_COUNT, postSchema} from '../records/feed';
import {findDuplicateOptionIndex} from './polls';

const POSTS_PER_AD = 8;
const MAX_EXPANDED_LENGTH = 360;
const MAX_EXPANDED_LINE_COUNT = 7;

const selectPostKind = ({media, pollOptions}) => {
  if (pollOptions) {
    return 'poll';
  }
  return media.length > 0 ? 'media' : 'text';
};

/** Reduces each run of blank lines to one, so that pasted text does not fold to an empty block. */
export const collapseBlankLines = text => text.replace(/\n\s*\n/g, '\n\n');

const listFilledOptions = draft =>
  draft.pollOptions?.map(normalizeName).filter(Boolean);

/** Converts a draft, `{body, media, mentions, pollOptions?}`, to record data. Blank poll options are dropped. */
export const buildPostData = (draft, members) => ({
  kind: selectPostKind(draft),
  body: collapseBlankLines(draft.body),
  media: draft.media,
  pollOptions: listFilledOptions(draft),
  mentions: resolveMentions(draft, members),
});

/** The length limit applies to the body as typed, which is what its counter shows. */
export const isDraftValid = draft =>
  postSchema.safeParse({...buildPostData(draft, []), body: draft.body})
    .success && findDuplicateOptionIndex(draft.pollOptions ?? []) === -1;

export const hasDraftContent = draft =>
  draft.body.trim() !== '' ||
  draft.media.length > 0 ||
  listFilledOptions(draft)?.length > 0;

/** Returns `question` or `options` when a poll's draft lacks it, otherwise null. */
export const findMissingPollField = draft => {
  if (listFilledOptions(draft).length < MIN_POLL_OPTION_COUNT) {
    return 'options';
  }
  return draft.body.trim() === '' ? 'question' : null;
};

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
