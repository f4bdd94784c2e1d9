import {Readable} from 'node:stream';
import {auth, drive} from '@googleapis/drive';
import {expect, it} from 'vitest';
import {DRIVE_FILE_SCOPE} from '../src/google/oauthClient.js';
import {setUpServer} from './support/testServer.js';

const {backend} = setUpServer();

/** Uploads a file with Google's own client. Explicit credentials and `rootUrl` on every call keep it on loopback. */
const uploadWithGoogleClient = async () => {
  const oauthClient = new auth.OAuth2({
    endpoints: {oauth2TokenUrl: `${backend.googleUrl}/token`},
  });
  oauthClient.setCredentials({
    access_token: backend.google.grants.issueToken({
      email: 'robin@test.example',
      scope: DRIVE_FILE_SCOPE,
    }),
  });
  const options = {rootUrl: backend.googleUrl, retry: false};
  const {files} = drive({version: 'v3', auth: oauthClient, ...options});

  const [folderId, fileId] = (await files.generateIds({count: 2}, options)).data
    .ids;
  await files.create(
    {
      requestBody: {
        id: folderId,
        name: 'Folder',
        mimeType: 'application/vnd.google-apps.folder',
      },
    },
    options,
  );
  const uploadFile = () =>
    files.create(
      {
        requestBody: {id: fileId, name: 'file', parents: [folderId]},
        media: {mimeType: 'text/plain', body: Readable.from('content')},
      },
      options,
    );
  await uploadFile();
  return {files, options, folderId, fileId, uploadFile};
};

it('returns the uploaded content', async () => {
  const {files, options, fileId} = await uploadWithGoogleClient();

  const response = await files.get(
    {fileId, alt: 'media'},
    {...options, responseType: 'text'},
  );

  expect(response.data).toBe('content');
});

it('answers 409 when a pre-generated id is reused', async () => {
  const {uploadFile} = await uploadWithGoogleClient();

  await expect(uploadFile()).rejects.toMatchObject({status: 409});
});

it("deletes a folder's files with it", async () => {
  const {files, options, folderId, fileId} = await uploadWithGoogleClient();

  await files.delete({fileId: folderId}, options);

  await expect(files.get({fileId}, options)).rejects.toMatchObject({
    status: 404,
    message: 'notFound',
  });
});
