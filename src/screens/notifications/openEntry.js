import {StackActions} from '@react-navigation/native';

/** Opens the entry's item. A screen is pushed, because the one on top may hold another item's unsent input. */
export const openEntry = (navigation, {route: {name, params}}) =>
  navigation.dispatch(
    name === 'Home'
      ? StackActions.popTo(name, params)
      : StackActions.push(name, params),
  );
