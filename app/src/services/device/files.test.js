import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));

const EXPORT_FILE = { name: 'export.csv', mimeType: 'text/csv', content: 'a,b' };
const writeFile = jest.fn();
const mockDirectory = { exists: true, create: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  Directory.mockImplementation((parent, name) => ({ ...mockDirectory, uri: `${parent}/${name}` }));
  File.mockImplementation((directory, name) => ({
    uri: `${directory.uri}/${name}`,
    write: writeFile,
  }));
});

describe('shareFile', () => {
  it('writes the content to the cache directory and shares that file', async () => {
    await files.shareFile(EXPORT_FILE);

    expect(mockDirectory.create).toHaveBeenCalledWith({ idempotent: true });
    expect(writeFile).toHaveBeenCalledWith('a,b');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/export.csv', {
      mimeType: 'text/csv',
    });
  });

  it('shares nothing when the write fails', async () => {
    writeFile.mockRejectedValueOnce(new Error('Disk full'));

    await expect(files.shareFile(EXPORT_FILE)).rejects.toThrow('Disk full');

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet cannot open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No view controller'));

    await expect(files.shareFile(EXPORT_FILE)).rejects.toThrow('No view controller');
  });
});

describe('removeSharedFiles', () => {
  it('deletes the directory of the shared files', async () => {
    await files.removeSharedFiles();

    expect(mockDirectory.delete.mock.contexts).toMatchObject([{ uri: 'file:///cache/exports' }]);
  });

  it('deletes nothing when the directory does not exist', async () => {
    Directory.mockReturnValueOnce({ ...mockDirectory, exists: false });

    await files.removeSharedFiles();

    expect(mockDirectory.delete).not.toHaveBeenCalled();
  });
});

describe('pickFile', () => {
  function mockPickedFile(text) {
    File.pickFileAsync.mockResolvedValueOnce({ canceled: false, result: { size: 2, text } });
  }

  it('offers files of every type', async () => {
    mockPickedFile(jest.fn());

    await files.pickFile();

    expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
  });

  it('reports the size without reading the content', async () => {
    const text = jest.fn();
    mockPickedFile(text);

    const file = await files.pickFile();

    expect(file.size).toBe(2);
    expect(text).not.toHaveBeenCalled();
  });

  it('reads the content on request', async () => {
    mockPickedFile(jest.fn().mockResolvedValue('{}'));

    const file = await files.pickFile();

    expect(await file.readText()).toBe('{}');
  });

  it('rejects when the read fails', async () => {
    mockPickedFile(jest.fn().mockRejectedValue(new Error('Permission revoked')));

    const file = await files.pickFile();

    await expect(file.readText()).rejects.toThrow('Permission revoked');
  });

  it('returns null when the user cancels', async () => {
    File.pickFileAsync.mockResolvedValueOnce({ canceled: true, result: null });

    expect(await files.pickFile()).toBeNull();
  });
});
