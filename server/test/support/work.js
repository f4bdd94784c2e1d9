import {listRecords} from './requests.js';
import {assertSuccess} from './testServer.js';

/** Midnight UTC, `dayOffset` days from today. */
export const getDateFromToday = dayOffset => {
  const date = new Date();
  date.setUTCHours(24 * dayOffset, 0, 0, 0);
  return date.toISOString();
};

/** The ids among `writes` that reach `user` through the change feed, a page or a lookup by id. */
export const listReadableIds = async (user, org, writes) => {
  const queries = [
    {since: 0},
    ...writes.flatMap(({type, id, authorId}) => [
      {type},
      {type, id},
      {type, authorId},
    ]),
  ];
  const pages = await Promise.all(
    queries.map(query => listRecords(user, org, query)),
  );
  const receivedIds = pages
    .flatMap(page => assertSuccess(page).records)
    .map(record => record.id);
  return writes.map(write => write.id).filter(id => receivedIds.includes(id));
};
