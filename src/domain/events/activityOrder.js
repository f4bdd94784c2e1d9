import sortBy from 'lodash/sortBy';

/**
 * Sorts `activities` by `activityIds`. Those that it omits follow in their given order,
 * so a member can add an activity without permission to write the event.
 */
export const sortActivities = (activities, activityIds) => {
  const getSortIndex = ({id}) =>
    activityIds.includes(id) ? activityIds.indexOf(id) : activityIds.length;
  return sortBy(activities, getSortIndex);
};
