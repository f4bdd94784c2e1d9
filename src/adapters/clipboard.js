import {getStringAsync, setStringAsync} from 'expo-clipboard';

export const clipboard = {
  getText: () => getStringAsync(),
  setText: text => setStringAsync(text),
};
