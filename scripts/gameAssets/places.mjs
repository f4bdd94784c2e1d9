import sharp from 'sharp';
import {buildOutlineEntries} from './outlines.mjs';
import {require} from './pack.mjs';

const PHOTO_SIZE = {width: 640, height: 480};
const BACKDROP_BLUR_SIGMA = 30;

/** A landscape photo is cropped. A portrait one would lose its subject, so it sits on a blurred copy of itself. */
const renderPhoto = async fileName => {
  const photoPath = require.resolve(`./places/${fileName}`);
  const {width, height} = await sharp(photoPath).metadata();
  const image = sharp(photoPath).resize(PHOTO_SIZE);
  if (height > width) {
    const input = await sharp(photoPath)
      .resize({height: PHOTO_SIZE.height})
      .png()
      .toBuffer();
    image.blur(BACKDROP_BLUR_SIGMA).composite([{input}]);
  }
  return image.webp({quality: 70}).toBuffer();
};

export const buildPlacePack = () => ({
  prompt: 'Which landmark is this?',
  extension: 'webp',
  entries: [
    ...require('./landmarks.json').map(({file, ...fields}) => ({
      key: file,
      category: 'landmarks',
      ...fields,
      renderFile: () => renderPhoto(file),
    })),
    ...buildOutlineEntries(),
  ],
});
