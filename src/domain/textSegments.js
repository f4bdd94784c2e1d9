import {find as findLinks} from 'linkifyjs';
import {findMentions} from './mentions';

// Any other scheme could open a local file or start an action in another app.
const ALLOWED_URL = /^(https?|mailto):/i;

/** Splits `text` into `{text, url?, userId?}` segments: plain text, links and the given `mentions`. */
export const splitTextSegments = (text, mentions = []) => {
  const links = findLinks(text, {defaultProtocol: 'https'}).filter(link =>
    ALLOWED_URL.test(link.href),
  );
  const ranges = [...links, ...findMentions(text, mentions)].sort(
    (first, second) => first.start - second.start,
  );
  const segments = [];
  let offset = 0;
  for (const {start, end, href, userId} of ranges) {
    if (start >= offset) {
      segments.push(
        {text: text.slice(offset, start)},
        {text: text.slice(start, end), url: href, userId},
      );
      offset = end;
    }
  }
  return [...segments, {text: text.slice(offset)}].filter(
    segment => segment.text !== '',
  );
};
