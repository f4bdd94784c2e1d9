import {AppError} from '../../domain/appError';
import {createPagedList} from '../pagedList';

const createList = ({pageCount}) => {
  const fetchPage = jest.fn(async (cursor = 0) => ({
    items: [cursor + 1],
    cursor: cursor + 1,
    hasMore: cursor + 1 < pageCount,
  }));
  return {fetchPage, list: createPagedList(fetchPage)};
};

const listItems = list =>
  list.store.getState().pages.flatMap(page => page.items);

it('fetches one page for concurrent loadMore calls', async () => {
  const {list} = createList({pageCount: 3});

  await Promise.all([list.loadMore(), list.loadMore()]);

  expect(listItems(list)).toEqual([1]);
});

it('reloads as many pages as were loaded', async () => {
  const {list} = createList({pageCount: 3});
  await list.loadMore();
  await list.loadMore();

  await list.reloadPages();

  expect(listItems(list)).toEqual([1, 2]);
});

it('repeats a failed reload on loadMore', async () => {
  const {fetchPage, list} = createList({pageCount: 1});
  await list.loadMore();
  fetchPage
    .mockRejectedValueOnce(new AppError('network_error', 'No connection'))
    .mockResolvedValueOnce({items: [7], hasMore: false});
  await list.reloadPages();

  await list.loadMore();

  expect(listItems(list)).toEqual([7]);
});
