import {AppError} from '../../domain/appError';

/** Holds picked files until they are prepared. */
export const getPickedDirectory = files => `${files.cacheDirectory}/picked`;

export const throwDecodingError = error => {
  throw new AppError(
    'media_unsupported',
    `Media could not be decoded: ${error?.message}`,
  );
};

/** Awaits a processor's output, `{uri, ...}`, passes it to `consumeOutput`, then deletes its file. */
export const consumeTemporaryFile = async (
  files,
  outputPromise,
  consumeOutput,
) => {
  const output = await outputPromise.catch(throwDecodingError);
  try {
    return await consumeOutput(output);
  } finally {
    await files.remove(output.uri);
  }
};
