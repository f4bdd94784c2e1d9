import {useKeepAwake} from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. */
const KeepAwake = () => {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
};

export default KeepAwake;
