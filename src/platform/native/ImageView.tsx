import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NativeNitroImage, type Image } from 'react-native-nitro-image';
import type { ImageViewProps } from '../media';
import { loadEncodedImage } from './loadEncodedImage';

/**
 * Does not use the library's NitroImage wrapper. That compares sources by their JSON,
 * which omits the bytes, so a recycled row would keep showing another message's photo.
 */
export function ImageView({
  jpeg,
  resizeMode,
  shouldRetainImage,
}: ImageViewProps) {
  const [decoded, setDecoded] = useState<{
    jpeg: Uint8Array;
    image: Image | null;
  }>();

  useEffect(() => {
    let isCurrent = true;
    loadEncodedImage(jpeg)
      // A sender can supply bytes that are no image; the parent's placeholder then stays visible.
      .catch(() => null)
      .then(image => {
        if (isCurrent) {
          setDecoded({ jpeg, image });
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [jpeg]);

  if (!decoded?.image || (decoded.jpeg !== jpeg && !shouldRetainImage)) {
    return null;
  }
  return (
    <NativeNitroImage
      image={decoded.image}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
    />
  );
}
