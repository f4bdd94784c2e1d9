import {sortActivities} from '../activityOrder';

const sortIds = (ids, activityIds) =>
  sortActivities(
    ids.map(id => ({id})),
    activityIds,
  ).map(({id}) => id);

it('puts activities that activityIds omits last', () => {
  expect(sortIds(['a', 'b', 'c', 'd'], ['d', 'b'])).toEqual([
    'd',
    'b',
    'a',
    'c',
  ]);
});

it('ignores the id of a deleted activity', () => {
  expect(sortIds(['a', 'b', 'c'], ['c', 'deleted', 'b'])).toEqual([
    'c',
    'b',
    'a',
  ]);
});
