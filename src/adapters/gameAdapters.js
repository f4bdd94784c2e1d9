import {useKeepAwake} from 'expo-keep-awake';
import {createAudioPlayer} from './audioPlayer';

/** Keeps the screen on while it is mounted. */
const KeepAwake = () => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

export const gameAdapters = {createAudioPlayer, KeepAwake};
