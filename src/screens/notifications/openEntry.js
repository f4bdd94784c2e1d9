import {StackActions} from '@react-navigation/native';

/**
 * Opens the entry's item. A screen is pushed, because the one on top may hold another item's unsent input.
 * `targetParams` select an item within the screen; `isRouteOpen` ignores them.
 */
export const openEntry = (navigation, {route: {name, params, targetParams}}) =>
  navigation.dispatch(
    name === 'Home'
      ? StackActions.popTo(name, params)
      : StackActions.push(name, {...params, ...targetParams}),
  );
