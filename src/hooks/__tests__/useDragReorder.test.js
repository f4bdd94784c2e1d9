import {renderHook} from '@testing-library/react-native';
import {useDragReorder} from '../useDragReorder';

const ITEMS = [{id: 'first'}, {id: 'second'}];

const dropFirstItem = async index => {
  const moveItem = jest.fn();
  const {result, unmount} = renderHook(() => useDragReorder(ITEMS, moveItem));
  result.current.onDragEnd({from: 0, to: index});
  await jest.advanceTimersByTimeAsync(0);
  return {listProps: result.current, moveItem, unmount};
};

beforeEach(() => {
  jest.useFakeTimers();
});

it('moves the item once when the list reports the drop', async () => {
  const {listProps, moveItem} = await dropFirstItem(1);

  listProps.onReorder({from: 0, to: 1});
  jest.runAllTimers();

  expect(moveItem.mock.calls).toEqual([[ITEMS[0], 1]]);
});

it('moves the item when the list skips onReorder', async () => {
  const {moveItem} = await dropFirstItem(1);

  jest.runAllTimers();

  expect(moveItem.mock.calls).toEqual([[ITEMS[0], 1]]);
});

it('ignores a drop on the original index', async () => {
  const {moveItem} = await dropFirstItem(0);

  jest.runAllTimers();

  expect(moveItem).not.toHaveBeenCalled();
});

it('moves nothing after the list has unmounted', async () => {
  const {moveItem, unmount} = await dropFirstItem(1);

  unmount();
  jest.runAllTimers();

  expect(moveItem).not.toHaveBeenCalled();
});
