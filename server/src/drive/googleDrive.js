import {randomUUID} from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import {DriveError, parseDriveError} from './driveError.js';

const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
const FILE_MIME_TYPE = 'application/octet-stream';
const JSON_HEADERS = {'content-type': 'application/json; charset=UTF-8'};
const REQUEST_TIMEOUT_MS = 6000;
const TRANSFER_TIMEOUT_MS = 60_000;
const STATUS_RESUME_INCOMPLETE = 308;

const buildMultipartBody = (boundary, metadata, content) =>
  Buffer.concat([
    Buffer.from(
      `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n${JSON.stringify(metadata)}\r\n` +
        `--${boundary}\r\nContent-Type: ${FILE_MIME_TYPE}\r\n\r\n`,
    ),
    content,
    Buffer.from(`\r\n--${boundary}--`),
  ]);

// `fetch` copies each body several times, which a media transfer turns into tens of MiB of garbage.
const sendHttpRequest = async (url, {body, ...options}) => {
  const transport = url.startsWith('https:') ? https : http;
  const response = await new Promise((resolve, reject) => {
    transport.request(url, options, resolve).on('error', reject).end(body);
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    body: Buffer.concat(await response.toArray()),
  };
};

const sendRequest = async (
  accessToken,
  url,
  {headers, timeoutMs = REQUEST_TIMEOUT_MS, ...options} = {},
) => {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await sendHttpRequest(url, {
    ...options,
    headers: {authorization: `Bearer ${accessToken}`, ...headers},
    signal,
  }).catch(error => {
    throw new DriveError(
      signal.aborted ? 'timeout' : 'unavailable',
      `Drive request failed: ${error.message}`,
    );
  });
  if (response.status >= 300 && response.status !== STATUS_RESUME_INCOMPLETE) {
    throw parseDriveError(response);
  }
  return response;
};

/**
 * The `DriveStorage` interface, implemented on the Google Drive v3 REST API.
 * Each method is one HTTP request and throws `DriveError`.
 */
export const createGoogleDrive = apiUrl => {
  const buildUrl = (path, query) =>
    `${apiUrl}${path}?${new URLSearchParams({supportsAllDrives: 'true', ...query})}`;
  const buildFileUrl = (fileId, query) =>
    buildUrl(`/drive/v3/files/${fileId}`, query);
  const buildFileMetadata = (fileId, folderId) => ({
    id: fileId,
    name: randomUUID(),
    parents: [folderId],
    mimeType: FILE_MIME_TYPE,
  });

  return {
    generateIds: async (accessToken, count) => {
      const {body} = await sendRequest(
        accessToken,
        `${apiUrl}/drive/v3/files/generateIds?count=${count}`,
      );
      return JSON.parse(body).ids;
    },

    createFolder: (accessToken, {folderId, name}) =>
      sendRequest(accessToken, buildUrl('/drive/v3/files'), {
        method: 'POST',
        headers: JSON_HEADERS,
        body: JSON.stringify({id: folderId, name, mimeType: FOLDER_MIME_TYPE}),
      }),

    getMetadata: async (accessToken, fileId) => {
      const {body} = await sendRequest(
        accessToken,
        buildFileUrl(fileId, {fields: 'id,trashed,md5Checksum'}),
      );
      return JSON.parse(body);
    },

    createFile: (accessToken, {fileId, folderId, content}) => {
      const boundary = randomUUID();
      return sendRequest(
        accessToken,
        buildUrl('/upload/drive/v3/files', {uploadType: 'multipart'}),
        {
          method: 'POST',
          headers: {'content-type': `multipart/related; boundary=${boundary}`},
          body: buildMultipartBody(
            boundary,
            buildFileMetadata(fileId, folderId),
            content,
          ),
        },
      );
    },

    /** Returns the URL of a resumable upload session. */
    startUpload: async (accessToken, {fileId, folderId, byteLength}) => {
      const {headers} = await sendRequest(
        accessToken,
        buildUrl('/upload/drive/v3/files', {uploadType: 'resumable'}),
        {
          method: 'POST',
          headers: {
            ...JSON_HEADERS,
            'x-upload-content-length': String(byteLength),
          },
          body: JSON.stringify(buildFileMetadata(fileId, folderId)),
        },
      );
      return headers.location;
    },

    /** Sends `chunk` at `offset` and returns the byte count that Drive holds. An empty chunk only queries that count. */
    uploadChunk: async (
      accessToken,
      {sessionUrl, chunk, offset, byteLength},
    ) => {
      const range =
        chunk.length > 0 ? `${offset}-${offset + chunk.length - 1}` : '*';
      const {status, headers} = await sendRequest(accessToken, sessionUrl, {
        method: 'PUT',
        headers: {'content-range': `bytes ${range}/${byteLength}`},
        body: chunk,
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      if (status !== STATUS_RESUME_INCOMPLETE) {
        return byteLength;
      }
      return headers.range ? Number(headers.range.split('-')[1]) + 1 : 0;
    },

    /** Returns the bytes of the inclusive `range`. */
    downloadFile: async (accessToken, fileId, range) => {
      const {body} = await sendRequest(
        accessToken,
        buildFileUrl(fileId, {alt: 'media'}),
        {
          headers: {range: `bytes=${range.start}-${range.end}`},
        },
      );
      return body;
    },

    deleteFile: (accessToken, fileId) =>
      sendRequest(accessToken, buildFileUrl(fileId), {method: 'DELETE'}),
  };
};
