import * as FileSystem from '@dr.pogodin/react-native-fs';
import {files} from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  appendFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('base64-js'));

const DOWNLOAD = {url: 'https://api.example/media/1', headers: {}, path: '/a'};

beforeEach(() => jest.resetAllMocks());

it('reads a range as bytes', async () => {
  FileSystem.read.mockResolvedValue('AQID');

  const bytes = await files.readRange('/a', 512, 3);

  expect([...bytes]).toEqual([1, 2, 3]);
  expect(FileSystem.read).toHaveBeenCalledWith('/a', 3, 512, 'base64');
});

it('appends bytes as base64', async () => {
  await files.appendBytes('/a', Uint8Array.of(1, 2, 3));

  expect(FileSystem.appendFile).toHaveBeenCalledWith('/a', 'AQID', 'base64');
});

it('decodes its own URI of a path with a space and a percent sign', async () => {
  FileSystem.stat.mockResolvedValue({size: 7});

  await files.getSize(await files.toUri('/tmp/100% fun.mov'));

  expect(FileSystem.stat).toHaveBeenCalledWith('/tmp/100% fun.mov');
});

it('excludes a new directory from backups', async () => {
  await files.makeDirectory('/uploads');

  expect(FileSystem.mkdir).toHaveBeenCalledWith('/uploads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

describe('remove', () => {
  beforeEach(() => {
    FileSystem.unlink.mockRejectedValue(new Error('unlink failed'));
  });

  it('accepts a missing file', async () => {
    FileSystem.exists.mockResolvedValue(false);

    await expect(files.remove('/a')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    FileSystem.exists.mockResolvedValue(true);

    await expect(files.remove('/a')).rejects.toThrow('unlink failed');
  });
});

describe('listFiles', () => {
  it('reports modification times in milliseconds', async () => {
    FileSystem.exists.mockResolvedValue(true);
    FileSystem.readDir.mockResolvedValue([
      {path: '/media/a', size: 7, mtime: new Date(5000)},
    ]);

    expect(await files.listFiles('/media')).toEqual([
      {path: '/media/a', size: 7, modifiedAtMs: 5000},
    ]);
  });

  it('lists nothing for a missing directory', async () => {
    FileSystem.exists.mockResolvedValue(false);

    expect(await files.listFiles('/media')).toEqual([]);
  });
});

describe('downloadFile', () => {
  it('resolves to an error status', async () => {
    FileSystem.downloadFile.mockReturnValue({
      promise: Promise.resolve({statusCode: 404}),
    });

    expect(await files.downloadFile(DOWNLOAD)).toBe(404);
  });

  it('reports the bytes received so far', () => {
    const onProgress = jest.fn();
    FileSystem.downloadFile.mockReturnValue({promise: new Promise(() => {})});
    files.downloadFile({...DOWNLOAD, onProgress});

    FileSystem.downloadFile.mock.lastCall[0].progress({bytesWritten: 512});

    expect(onProgress).toHaveBeenCalledWith(512);
  });

  it('rejects when the connection fails', async () => {
    FileSystem.downloadFile.mockReturnValue({
      promise: Promise.reject(new Error('timed out')),
    });

    await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('timed out');
  });

  it('rejects when iOS only offers to resume', async () => {
    FileSystem.downloadFile.mockImplementation(({resumable}) => ({
      promise: new Promise(() => resumable()),
    }));

    await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow('interrupted');
  });
});
