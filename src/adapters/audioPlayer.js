import {
  createAudioPlayer as createExpoPlayer,
  setAudioModeAsync,
} from 'expo-audio';

/** Loads `source` at once. `onPlayingChange(isPlaying)` also reports the end of the clip. */
export const createAudioPlayer = (source, {isLooping, onPlayingChange}) => {
  const player = createExpoPlayer(source);
  player.loop = isLooping;
  const subscription = player.addListener('playbackStatusUpdate', status =>
    onPlayingChange(status.playing && !status.didJustFinish),
  );
  // A song question is unanswerable if the ringer switch silences it.
  setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'doNotMix'});
  let isReleased = false;

  return {
    playFromStart: async () => {
      await player.seekTo(0);
      if (!isReleased) {
        player.play();
      }
    },
    pause: () => player.pause(),
    release: () => {
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
};
