import {
  createAudioPlayer as createExpoPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {createAudioPlayer} from '../audioPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const loadClip = () => {
  const onPlayingChange = jest.fn();
  const expoPlayer = {
    addListener: jest.fn(() => ({remove: () => {}})),
    pause: jest.fn(),
    play: jest.fn(),
    release: jest.fn(),
    remove: jest.fn(),
    seekTo: jest.fn(),
  };
  createExpoPlayer.mockReturnValue(expoPlayer);
  const player = createAudioPlayer(1, {isLooping: false, onPlayingChange});
  return {player, expoPlayer, onPlayingChange};
};

it('plays from the start', async () => {
  const {player, expoPlayer} = loadClip();

  await player.playFromStart();

  expect(expoPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(expoPlayer.play).toHaveBeenCalled();
});

it('overrides the ringer switch', () => {
  loadClip();

  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

it('does not play when released during the seek', async () => {
  const {player, expoPlayer} = loadClip();
  const playback = player.playFromStart();

  player.release();
  await playback;

  expect(expoPlayer.play).not.toHaveBeenCalled();
});

it('reports the end of the clip as not playing', () => {
  const {expoPlayer, onPlayingChange} = loadClip();

  expoPlayer.addListener.mock.lastCall[1]({playing: true, didJustFinish: true});

  expect(onPlayingChange).toHaveBeenCalledWith(false);
});
