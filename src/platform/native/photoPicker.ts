import { Platform } from 'react-native';
import * as fs from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickerResult } from '../media';
import { readFileBytes } from './readFileBytes';

/** The directory is scanned because on Android the library makes a second copy that it does not report. */
async function listTemporaryFiles(): Promise<fs.ReadDirResItemT[]> {
  if (Platform.OS === 'ios') {
    const entries = await fs.readDir(fs.TemporaryDirectoryPath);
    return entries.filter(
      entry => entry.isFile() || entry.name.includes('NSItemProvider'),
    );
  }
  const entries = await fs.readDir(fs.CachesDirectoryPath);
  return entries.filter(entry =>
    entry.name.startsWith('rn_image_picker_lib_temp_'),
  );
}

async function deleteTemporaryFiles(): Promise<void> {
  const entries = await listTemporaryFiles();
  await Promise.all(entries.map(entry => fs.unlink(entry.path)));
}

async function readSelection(maxCount: number): Promise<PhotoPickerResult> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode) {
    throw new Error(`photo picker failed: errorCode=${response.errorCode}`);
  }
  // The document picker that old Android versions show ignores `selectionLimit`.
  const uris = (response.assets ?? [])
    .flatMap(asset => asset.uri ?? [])
    .slice(0, maxCount);
  const files: Uint8Array[] = [];
  for (const uri of uris) {
    files.push(await readFileBytes(uri));
  }
  return files.length > 0
    ? { status: 'picked', files }
    : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  pickPhotos: maxCount => readSelection(maxCount).finally(deleteTemporaryFiles),
  deleteTemporaryFiles,
};
