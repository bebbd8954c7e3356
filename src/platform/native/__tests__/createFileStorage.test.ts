import * as fs from '@dr.pogodin/react-native-fs';
import { createFileStorage } from '../createFileStorage';
import FileSync from '../specs/NativeFileSync';

jest.mock('react-native', () => ({
  TurboModuleRegistry: { getEnforcing: () => ({ flushDirectory: jest.fn() }) },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  readDir: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({}));

const fileStorage = createFileStorage('vault');

test('omits the temporary files of an interrupted write on either system', async () => {
  fs.readDir.mockResolvedValue(
    ['.dat.nosync0f21.Qx7bLm', '7.partial', 'photo'].map(name => ({ name })),
  );
  expect(await fileStorage.listFileNames()).toEqual(['photo']);
});

test('a failed flush rejects unless the directory is missing', async () => {
  FileSync.flushDirectory.mockRejectedValue(new Error('flush failed'));
  fs.exists.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await expect(fileStorage.flushFiles()).rejects.toThrow('flush failed');
  await fileStorage.flushFiles();
  expect(FileSync.flushDirectory).toHaveBeenLastCalledWith('/documents/vault');
});
