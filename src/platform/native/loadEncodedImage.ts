import { Images, type Image } from 'react-native-nitro-image';
import { toArrayBuffer } from './toArrayBuffer';

export function loadEncodedImage(encoded: Uint8Array): Promise<Image> {
  // Both platforms read the size and format from the bytes, and ignore these three fields.
  return Images.loadFromEncodedImageDataAsync({
    buffer: toArrayBuffer(encoded),
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
}
