import {normalizeSearchText} from './search';

const MAX_SUGGESTION_COUNT = 8;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

const isWordCharacterAt = (text, index) =>
  WORD_CHARACTER.test(text.charAt(index));

// An @ inside a word or after a slash is part of an email address or a URL.
const isMentionStart = (text, index) =>
  !isWordCharacterAt(text, index - 1) && text[index - 1] !== '/';

const hasNameAt = (text, index, name) =>
  text.slice(index, index + name.length).toLowerCase() === name.toLowerCase() &&
  !isWordCharacterAt(text, index + name.length);

/**
 * Returns `{start, end, userId, name}` for each "@name" in `text` that names one of `people`.
 * The longest name wins; among equal names, the first.
 */
export const findMentions = (text, people) =>
  [...text.matchAll(/@/g)]
    .filter(match => isMentionStart(text, match.index))
    .flatMap(({index: start}) =>
      people
        .filter(person => hasNameAt(text, start + 1, person.name))
        .sort((first, second) => second.name.length - first.name.length)
        .slice(0, 1)
        .map(({userId, name}) => ({
          start,
          end: start + 1 + name.length,
          userId,
          name,
        })),
    );

/** Returns the `mentions` to store with a draft. The people that its author selected precede their namesakes. */
export const resolveMentions = ({body, mentions}, members) => {
  const matches = findMentions(body, [...mentions, ...members]);
  return [
    ...new Map(
      matches.map(({userId, name}) => [userId, {userId, name}]),
    ).values(),
  ];
};

/** Returns `{start, end, query}` of the mention that is being typed before `cursorIndex`, or null. */
export const findMentionInput = (text, cursorIndex) => {
  const start = text.slice(0, cursorIndex).lastIndexOf('@');
  return start >= 0 && isMentionStart(text, start)
    ? {start, end: cursorIndex, query: text.slice(start + 1, cursorIndex)}
    : null;
};

/** Returns the first few `members` with a word in their name that starts with `query`. */
export const suggestMembers = (members, query) => {
  const wordPrefix = ` ${normalizeSearchText(query)}`;
  return members
    .filter(member =>
      ` ${normalizeSearchText(member.name)}`.includes(wordPrefix),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
};

/** Returns the cursor index after the text that `completeMention` inserts. */
export const getMentionEnd = ({start}, {name}) => start + `@${name} `.length;

/** Returns the draft's `{body, mentions}` with `mentionInput` replaced by the member's full name. */
export const completeMention = (
  {body, mentions},
  {start, end},
  {userId, name},
) => ({
  body: `${body.slice(0, start)}@${name} ${body.slice(end).replace(/^ /, '')}`,
  mentions: [{userId, name}, ...mentions],
});
