import {Readable, pipeline} from 'node:stream';
import {Busboy} from '@fastify/busboy';
import {createInvalidRequestError} from '../../errors.js';

const openFilePart = request =>
  new Promise((resolve, reject) => {
    const parser = new Busboy({
      headers: {'content-type': request.headers.get('content-type')},
      limits: {files: 1, fields: 0},
    });
    let fileStream;
    parser.on('file', (fieldName, stream) => {
      fileStream = stream;
      stream.on('error', reject);
      resolve(stream);
    });
    parser.on('error', reject);
    pipeline(Readable.fromWeb(request.body), parser, error => {
      if (error) {
        fileStream?.destroy(error);
      }
      reject(error ?? new Error('no file part'));
    });
  });

/** Yields the bytes of the request's file part, which must be exactly `byteLength` long. */
export async function* readFilePart(request, byteLength) {
  let receivedBytes = 0;
  try {
    for await (const chunk of await openFilePart(request)) {
      receivedBytes += chunk.length;
      if (receivedBytes > byteLength) {
        break;
      }
      yield chunk;
    }
  } catch (error) {
    throw createInvalidRequestError(`Invalid multipart body: ${error.message}`);
  }
  if (receivedBytes !== byteLength) {
    throw createInvalidRequestError(
      `file length must equal byteLength ${byteLength}, received ${receivedBytes}`,
    );
  }
}
