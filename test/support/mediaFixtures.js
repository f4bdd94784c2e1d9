import path from 'node:path';
import sharp from 'sharp';

/** One-second test patterns, with coordinates as a ©xyz box and as a QuickTime metadata key. */
export const GEOTAGGED_VIDEO_PATHS = {
  android: path.resolve('test/fixtures/geotagged-android.mp4'),
  ios: path.resolve('test/fixtures/geotagged-ios.mp4'),
};
export const VIDEO_COORDINATES = '+51.5007-000.1246';

/** A geotagged 4032x3024 JPEG with orientation 6. When upright, its top half is red and its bottom half blue. */
export const buildCameraJpeg = () =>
  sharp({create: {width: 2016, height: 3024, channels: 3, background: 'red'}})
    .extend({right: 2016, background: 'blue'})
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 3/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 29/1',
      },
    })
    .jpeg()
    .toBuffer();

/** Returns `{format, width, height, exif, isUpright}` of an image made from `buildCameraJpeg`. */
export const inspectImage = async input => {
  const {format, width, height, exif} = await sharp(input).metadata();
  const [red, , blue] = await sharp(input)
    .extract({left: width - 1, top: 0, width: 1, height: 1})
    .raw()
    .toBuffer();
  return {format, width, height, exif, isUpright: red > blue};
};

export const UPRIGHT_JPEG = {format: 'jpeg', exif: undefined, isUpright: true};
