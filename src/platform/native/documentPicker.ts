import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { DocumentPicker, PickedFile } from '../documents';

/** One read of an Android content stream can return fewer bytes than requested. */
async function readRange(
  path: string,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let readCount = 0;
  while (readCount < byteCount) {
    const chunk = toByteArray(
      await fs.read(path, byteCount - readCount, offset + readCount, 'base64'),
    );
    if (chunk.length === 0) {
      break;
    }
    bytes.set(chunk, readCount);
    readCount += chunk.length;
  }
  return bytes.subarray(0, readCount);
}

async function openSelection(): Promise<PickedFile> {
  // In the default mode, `import`, iOS makes a plaintext copy that the library never deletes.
  const [{ uri, name, type, size }] = await pick({ mode: 'open' });
  const releaseFile = async () => void (await releaseSecureAccess([uri]));
  if (size === null) {
    await releaseFile();
    throw new Error('picked file is unreadable: size=null');
  }
  const path = Platform.OS === 'ios' ? decodeURIComponent(uri) : uri;
  return {
    name: name ?? '',
    mimeType: type,
    byteCount: size,
    readBytes: (offset, maxByteCount) =>
      readRange(
        path,
        offset,
        Math.max(0, Math.min(maxByteCount, size - offset)),
      ).catch(() => {
        // The native message contains the file name, which must not reach a crash report.
        throw new Error(`picked file is unreadable: offset=${offset}`);
      }),
    releaseFile,
  };
}

export const documentPicker: DocumentPicker = {
  pickFile: () =>
    openSelection().catch((error: unknown) => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }),
};
