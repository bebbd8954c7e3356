import { readFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

/** react-native-fs transfers binary data only as base64. */
export async function readFileBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}
