import {Appearance} from 'react-native';

/** Makes system views, such as pickers and the share sheet, follow the app's appearance setting. */
export const appearance = {
  setAppearance: name =>
    Appearance.setColorScheme(name === 'automatic' ? 'unspecified' : name),
};
