import {existsSync} from 'node:fs';
import {
  copyFile,
  readFile,
  readdir,
  truncate,
  writeFile,
} from 'node:fs/promises';
import sharp from 'sharp';
import {describe, expect, it, vi} from 'vitest';
import {MAX_MEDIA_BYTES} from '../../src/constants/limits';
import {listMediaFiles} from '../../src/domain/records/media';
import {CHUNK_BYTES} from '../../src/services/crypto/mediaCipher';
import {createMediaCache} from '../../src/services/media/mediaCache';
import {createMetadataEraser} from '../../src/services/media/mp4Metadata';
import {setUpBackend} from '../support/backend';
import {
  GEOTAGGED_VIDEO_PATHS,
  UPRIGHT_JPEG,
  VIDEO_COORDINATES,
  buildCameraJpeg,
  inspectImage,
} from '../support/mediaFixtures';
import {PHOTO_ASSET, PHOTO_PATH, commitPost} from '../support/posts';

const LARGE_VIDEO_BYTES = 134 * 1024 * 1024;

const {backend, createOrgPhones} = setUpBackend();

const writeAsset = async (phone, kind, bytes) => {
  const uri = `${phone.directory}/picked`;
  await writeFile(uri, bytes);
  return {kind, uri, isTemporary: true};
};

const postAsset = async (phone, asset) => {
  const item = await phone.org.media.prepareMedia(asset);
  await commitPost(phone, '', [item]);
  return item;
};

const postPhoto = phone => postAsset(phone, PHOTO_ASSET);

/** The zeros that extend the file are one MP4 box that runs to its end. */
const writeLargeVideo = async phone => {
  const uri = `${phone.directory}/large.mp4`;
  await copyFile(GEOTAGGED_VIDEO_PATHS.ios, uri);
  await truncate(uri, LARGE_VIDEO_BYTES);
  return {kind: 'video', uri};
};

const listDecryptedFiles = ({adapters: {files}}) =>
  files.listFiles(`${files.cacheDirectory}/media`);

describe('a photo', () => {
  it('with orientation 6 and a geotag arrives upright without metadata, thumbnail too', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');

    const item = await postAsset(
      member,
      await writeAsset(member, 'photo', await buildCameraJpeg()),
    );

    const {getFileUri} = owner.org.media;
    expect(await inspectImage(await getFileUri(item.file))).toEqual({
      ...UPRIGHT_JPEG,
      width: 1536,
      height: 2048,
    });
    expect(await inspectImage(await getFileUri(item.thumbnail))).toEqual({
      ...UPRIGHT_JPEG,
      width: 600,
      height: 800,
    });
  });

  // HEIC is this container with the HEVC codec, which only a phone decodes.
  it('in a HEIF container arrives as a JPEG', async () => {
    const [phone] = await createOrgPhones('Ada');
    const bytes = await sharp(PHOTO_PATH)
      .resize(64)
      .heif({compression: 'av1'})
      .toBuffer();

    const item = await postAsset(
      phone,
      await writeAsset(phone, 'photo', bytes),
    );

    expect(
      await sharp(await phone.org.media.getFileUri(item.file)).metadata(),
    ).toMatchObject({format: 'jpeg', width: 64});
  });
});

describe('a geotagged video', () => {
  it.each(Object.entries(GEOTAGGED_VIDEO_PATHS))(
    'in the %s format has no coordinates after decryption',
    async (_, uri) => {
      const [owner, member] = await createOrgPhones('Ada', 'Ben');
      expect(await readFile(uri, 'latin1')).toContain(VIDEO_COORDINATES);

      const item = await postAsset(member, {kind: 'video', uri});

      expect(
        await readFile(await owner.org.media.getFileUri(item.file), 'latin1'),
      ).not.toContain(VIDEO_COORDINATES);
    },
  );

  it('is erased identically when chunk boundaries fall inside its metadata', async () => {
    const [phone] = await createOrgPhones('Ada');
    const eraseMetadata = await createMetadataEraser(
      phone.adapters.files,
      GEOTAGGED_VIDEO_PATHS.ios,
    );
    const expectedBytes = await readFile(GEOTAGGED_VIDEO_PATHS.ios);
    const bytes = Buffer.from(expectedBytes);
    eraseMetadata(expectedBytes, 0);

    for (let offset = 0; offset < bytes.length; offset += 5) {
      eraseMetadata(bytes.subarray(offset, offset + 5), offset);
    }

    expect(bytes).toEqual(expectedBytes);
  });
});

describe('a video of 134 MiB', () => {
  it('is compressed to fit the limit and read one chunk at a time', async () => {
    const [phone] = await createOrgPhones('Ada');
    const {files, videoProcessor} = phone.adapters;
    const durationSec = 15 * 60;
    videoProcessor.getDurationSec = async () => durationSec;
    videoProcessor.compressVideo = async (uri, {bitrate}) => {
      await truncate(uri, Math.round((bitrate * durationSec) / 8));
      return {uri};
    };
    const readRange = vi.spyOn(files, 'readRange');

    const item = await phone.org.media.prepareMedia(
      await writeLargeVideo(phone),
    );

    expect(item.file.byteLength).toBeLessThan(MAX_MEDIA_BYTES);
    expect(
      Math.max(...readRange.mock.calls.map(([, , length]) => length)),
    ).toBe(CHUNK_BYTES);
  });

  it('is refused when compression leaves it over the limit', async () => {
    const [phone] = await createOrgPhones('Ada');
    phone.adapters.videoProcessor.compressVideo = async uri => ({uri});

    await expect(
      phone.org.media.prepareMedia(await writeLargeVideo(phone)),
    ).rejects.toMatchObject({code: 'media_too_large'});
  });

  it('is refused before compression when it is too long to fit', async () => {
    const [phone] = await createOrgPhones('Ada');
    const {videoProcessor} = phone.adapters;
    videoProcessor.getDurationSec = async () => 30 * 60;
    const compressVideo = vi.spyOn(videoProcessor, 'compressVideo');

    await expect(
      phone.org.media.prepareMedia(await writeLargeVideo(phone)),
    ).rejects.toMatchObject({code: 'media_too_large'});
    expect(compressVideo).not.toHaveBeenCalled();
  });
});

it('reports the progress of a download, then its end', async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  const {file} = await postPhoto(member);
  const fractions = [];
  owner.client.mediaCache.subscribeToDownload(file.ref, fraction =>
    fractions.push(fraction),
  );

  await owner.org.media.getFileUri(file);

  expect(fractions.slice(-2)).toEqual([1, null]);
});

describe('files on the phone', () => {
  it.each([
    ['photo', PHOTO_PATH],
    ['video', GEOTAGGED_VIDEO_PATHS.ios],
  ])('include no plaintext copy of a picked %s', async (kind, sourcePath) => {
    const [phone] = await createOrgPhones('Ada');

    await phone.org.media.prepareMedia(
      await writeAsset(phone, kind, await readFile(sourcePath)),
    );

    expect(await readdir(phone.directory)).toEqual(['documents']);
  });

  it.each(['photo', 'video'])(
    'include nothing of an unreadable %s',
    async kind => {
      const [phone] = await createOrgPhones('Ada');
      const asset = await writeAsset(phone, kind, 'This is a text file.');

      await expect(phone.org.media.prepareMedia(asset)).rejects.toMatchObject({
        code: 'media_unsupported',
      });
      expect(await readdir(phone.directory)).toEqual([]);
    },
  );

  it('include no upload of a video without a picture', async () => {
    const [phone] = await createOrgPhones('Ada');
    vi.spyOn(phone.adapters.videoProcessor, 'extractFrame').mockRejectedValue(
      new Error('No video track'),
    );

    await expect(
      phone.org.media.prepareMedia({
        kind: 'video',
        uri: GEOTAGGED_VIDEO_PATHS.ios,
      }),
    ).rejects.toMatchObject({code: 'media_unsupported'});
    expect(await phone.org.uploadQueue.listQueuedFiles()).toEqual([]);
  });

  it("lose orphaned uploads on restart, but not a draft's", async () => {
    const [phone] = await createOrgPhones('Ada');
    await phone.org.media.prepareMedia(PHOTO_ASSET);
    const media = [await phone.org.media.prepareMedia(PHOTO_ASSET)];
    phone.org.drafts.setDraft('post', {media});
    await expect
      .poll(() => phone.org.durableStorage.getItem('drafts'))
      .not.toBeNull();

    await phone.restartApp();

    const collectRefs = mediaFiles => new Set(mediaFiles.map(file => file.ref));
    expect(collectRefs(await phone.org.uploadQueue.listQueuedFiles())).toEqual(
      collectRefs(listMediaFiles(media)),
    );
  });

  it('stay within the size of the decrypted cache', async () => {
    const [phone] = await createOrgPhones('Ada');
    const items = [
      await postPhoto(phone),
      await postPhoto(phone),
      await postPhoto(phone),
    ];
    const cache = createMediaCache({
      apiUrl: backend.apiUrl,
      getToken: () => phone.client.session.store.getState().token,
      files: phone.adapters.files,
      maxBytes: items[0].file.byteLength * 2.5,
    });

    for (const {file} of items) {
      await cache.getFileUri(file, phone.org.uploadQueue.getPath(file));
    }

    await expect
      .poll(async () => (await listDecryptedFiles(phone)).length)
      .toBeLessThan(3);
  });

  it('are wiped of decrypted media on sign-out', async () => {
    const [phone] = await createOrgPhones('Ada');
    const decryptedPath = await phone.org.media.getFileUri(
      (await postPhoto(phone)).file,
    );
    expect(existsSync(decryptedPath)).toBe(true);

    await phone.client.session.signOut();

    expect(await listDecryptedFiles(phone)).toEqual([]);
  });
});
