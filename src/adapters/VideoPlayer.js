import {useEventListener} from 'expo';
import {VideoView, useVideoPlayer} from 'expo-video';
import {useEffect} from 'react';

/** Plays `uri` once it mounts, with the system's controls. */
const VideoPlayer = ({uri, onEnd, onError, style}) => {
  const player = useVideoPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(
    player,
    'statusChange',
    ({status}) => status === 'error' && onError(),
  );

  return (
    <VideoView
      nativeControls
      player={player}
      contentFit="contain"
      style={style}
    />
  );
};

export default VideoPlayer;
