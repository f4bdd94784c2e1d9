import {ImageManipulator} from 'expo-image-manipulator';
import {imageProcessor} from '../imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

/** Queues the context that the next call of `manipulate` returns. */
const queueContext = size => {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({uri: 'file:///b.jpg'})),
  };
  const context = {
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return {context, image};
};

const resizeImage = () =>
  imageProcessor.resizeImage('file:///a.heic', {maxEdgePx: 1000, quality: 0.8});

it.each([
  [
    {width: 3000, height: 4000},
    {width: 750, height: 1000},
  ],
  [
    {width: 300, height: 200},
    {width: 300, height: 200},
  ],
  [
    {width: 9000, height: 1},
    {width: 1000, height: 1},
  ],
])('resizes %j to %j', async (size, expectedSize) => {
  queueContext(size);
  const {context} = queueContext();

  await resizeImage();

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('saves a JPEG, then releases it', async () => {
  queueContext({width: 1, height: 1});
  const {image} = queueContext();

  expect(await resizeImage()).toEqual({uri: 'file:///b.jpg'});
  expect(image.saveAsync).toHaveBeenCalledWith({format: 'jpeg', compress: 0.8});
  expect(image.release).toHaveBeenCalled();
});

it('releases the decoded original when resizing fails', async () => {
  const {image} = queueContext({width: 1, height: 1});
  queueContext().context.renderAsync.mockRejectedValue(
    new Error('out of memory'),
  );

  await expect(resizeImage()).rejects.toThrow('out of memory');
  expect(image.release).toHaveBeenCalled();
});
