import {compress, getMetadata} from 'expo-image-and-video-compressor';
import {createVideoPlayer} from 'expo-video';
import {EventEmitter} from 'node:events';
import {videoProcessor} from '../videoProcessor';

jest.mock('expo-image-and-video-compressor', () => ({
  compress: jest.fn(),
  getMetadata: jest.fn(),
}));
jest.mock('expo-video', () => ({createVideoPlayer: jest.fn()}));
jest.mock('../imageProcessor', () => ({
  imageProcessor: {resizeImage: async () => ({uri: 'file:///frame.jpg'})},
}));

const VIDEO_URI = 'file:///a.mov';

const startExtraction = () => {
  const frame = {release: jest.fn()};
  const player = Object.assign(new EventEmitter(), {
    status: 'loading',
    generateThumbnailsAsync: async () => [frame],
    release: jest.fn(),
  });
  createVideoPlayer.mockReturnValue(player);
  return {frame, player, extraction: videoProcessor.extractFrame(VIDEO_URI)};
};

it('reads the duration', async () => {
  getMetadata.mockResolvedValue({duration: 12.5});

  expect(await videoProcessor.getDurationSec(VIDEO_URI)).toBe(12.5);
});

it('rejects a file without a duration', async () => {
  getMetadata.mockResolvedValue({duration: 0});

  await expect(videoProcessor.getDurationSec(VIDEO_URI)).rejects.toThrow(
    'duration must be positive',
  );
});

it('compresses to H.264', async () => {
  const onProgress = () => {};
  compress.mockResolvedValue('file:///b.mp4');

  const output = await videoProcessor.compressVideo(VIDEO_URI, {
    maxEdgePx: 1280,
    bitrate: 900,
    onProgress,
  });

  expect(output).toEqual({uri: 'file:///b.mp4'});
  expect(compress).toHaveBeenCalledWith(
    VIDEO_URI,
    {codec: 'h264', maxSize: 1280, bitrate: 900},
    onProgress,
  );
});

it('extracts and releases a frame once the player is ready', async () => {
  const {frame, player, extraction} = startExtraction();

  player.emit('statusChange', {status: 'readyToPlay'});

  expect(await extraction).toEqual({uri: 'file:///frame.jpg'});
  expect(frame.release).toHaveBeenCalled();
});

it('rejects and releases the player when the video cannot load', async () => {
  const {player, extraction} = startExtraction();

  player.emit('statusChange', {
    status: 'error',
    error: {message: 'unknown codec'},
  });

  await expect(extraction).rejects.toThrow('unknown codec');
  expect(player.release).toHaveBeenCalled();
});
