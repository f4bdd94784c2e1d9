import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

const renderImage = async context => {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

export const imageProcessor = {
  /** Resolves to `{uri, width, height}` of a new JPEG. Decoding applies the EXIF orientation, and encoding writes no metadata. */
  resizeImage: async (uri, {maxEdgePx, quality}) => {
    const original = await renderImage(ImageManipulator.manipulate(uri));
    const scale = Math.min(
      1,
      maxEdgePx / Math.max(original.width, original.height),
    );
    const scaleEdge = edgePx => Math.max(1, Math.round(edgePx * scale));
    const resized = await renderImage(
      ImageManipulator.manipulate(original).resize({
        width: scaleEdge(original.width),
        height: scaleEdge(original.height),
      }),
    ).finally(() => original.release());
    return resized
      .saveAsync({format: SaveFormat.JPEG, compress: quality})
      .finally(() => resized.release());
  },
};
