import {useCallback, useEffect, useRef, useState} from 'react';
import {useAdapters} from './useClient';

/**
 * Loads the audio `source`, which may be undefined, and returns `{isPlaying, playClip, stopClip}`.
 * `playClip` starts from the beginning. Playback ends when the source changes or the component unmounts.
 */
export const useAudioClip = (source, {isLooping = false} = {}) => {
  const {createAudioPlayer} = useAdapters();
  const playerRef = useRef(null);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!source) {
      return undefined;
    }
    const player = createAudioPlayer(source, {
      isLooping,
      onPlayingChange: setIsPlaying,
    });
    playerRef.current = player;
    return () => {
      playerRef.current = null;
      player.release();
      setIsPlaying(false);
    };
  }, [createAudioPlayer, isLooping, source]);

  const playClip = useCallback(() => playerRef.current?.playFromStart(), []);
  const stopClip = useCallback(() => playerRef.current?.pause(), []);

  return {isPlaying, playClip, stopClip};
};
