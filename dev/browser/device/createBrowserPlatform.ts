import { createXhrTransport } from '../../../src/platform/native/createXhrTransport';
import { createMemoryAudioRecorder } from '../../standIns/audio';
import { createMemoryCamera } from '../../standIns/camera';
import type { MemoryPlatform } from '../../standIns/createMemoryPlatform';
import { createNobleCryptoProvider } from '../../standIns/createNobleCryptoProvider';
import { createStandIns } from '../../standIns/createStandIns';
import { createMemoryDeviceInfo } from '../../standIns/deviceInfo';
import { createMemoryDocumentPicker } from '../../standIns/documentPicker';
import type { MemoryDisk } from '../../standIns/memoryDisk';
import { createMemoryPhotoPicker } from '../../standIns/photoPicker';
import {
  createBrowserAudioPlayer,
  startMicrophoneCapture,
} from './browserAudio';
import { CameraPreview } from './CameraPreview';
import { canvasImageCodec } from './canvasImageCodec';
import { createPdfRenderer } from './createPdfRenderer';
import { createDownloadingShareSheet } from './downloadingShareSheet';
import { promptForGalleryFiles } from './gallery';
import type { PersistentDisk } from './persistentDisk';
import { promptForFile } from './promptForFile';

export function createBrowserPlatform(
  disk: MemoryDisk & Partial<PersistentDisk>,
): MemoryPlatform {
  const standIns = createStandIns(disk, createXhrTransport());
  const fileStorage: MemoryPlatform['fileStorage'] = {
    ...standIns.fileStorage,
    async writeFile(fileName, data) {
      await standIns.fileStorage.writeFile(fileName, data);
      await disk.flushWrites?.();
    },
  };
  return {
    ...standIns,
    disk,
    fileStorage,
    crypto: createNobleCryptoProvider(),
    imageCodec: canvasImageCodec,
    camera: createMemoryCamera(CameraPreview),
    audioRecorder: createMemoryAudioRecorder(
      standIns.plaintextCache,
      startMicrophoneCapture,
    ),
    audioPlayer: createBrowserAudioPlayer(standIns.plaintextCache),
    documentPicker: createMemoryDocumentPicker(promptForFile),
    pdfRenderer: createPdfRenderer(standIns.plaintextCache),
    photoPicker: createMemoryPhotoPicker(promptForGalleryFiles),
    shareSheet: createDownloadingShareSheet(standIns.shareSheet),
    deviceInfo: createMemoryDeviceInfo(
      'Browser',
      new Intl.DateTimeFormat().resolvedOptions().locale,
    ),
  };
}
