import {createSearchActions} from '../searchActions';

/** Each page of a type ends at the next of its `cursorsByType`. */
const createPagedRecords = cursorsByType => {
  const progressByType = {};
  const posts = [];
  return {
    getQueryProgress: ({type}) => progressByType[type],
    listRecords: () => posts,
    loadNextPage: async ({type}) => {
      progressByType[type] = {cursor: cursorsByType[type].shift()};
      if (type === 'post') {
        posts.push({});
      }
    },
  };
};

it('downloads comments back to the oldest loaded post, and no further', async () => {
  const records = createPagedRecords({
    post: [500, 0],
    comment: [900, 600, 400, 0],
  });

  await createSearchActions({records}).loadOlderPosts();

  expect(records.getQueryProgress({type: 'comment'})).toEqual({cursor: 400});
});
