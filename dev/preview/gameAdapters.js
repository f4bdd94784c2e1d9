// expo-audio and expo-keep-awake run in a browser unchanged.
export {gameAdapters} from '../../src/adapters/gameAdapters';
