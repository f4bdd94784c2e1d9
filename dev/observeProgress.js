/** Returns a stream of the bytes of `body` that calls `onProgress(receivedBytes)` for each chunk. */
export const observeProgress = (body, onProgress) => {
  let receivedBytes = 0;
  return body.pipeThrough(
    new TransformStream({
      transform: (chunk, controller) => {
        receivedBytes += chunk.length;
        onProgress?.(receivedBytes);
        controller.enqueue(chunk);
      },
    }),
  );
};
