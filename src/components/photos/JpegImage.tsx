import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { ImageViewProps } from '../../platform';

interface JpegImageProps extends Partial<Omit<ImageViewProps, 'jpeg'>> {
  jpeg: Uint8Array | null;
  /** Omit inside a control that has its own label. */
  label?: string;
}

/** Fills its parent and draws from memory. */
export function JpegImage({
  jpeg,
  resizeMode = 'cover',
  shouldRetainImage,
  label,
}: JpegImageProps) {
  const { ImageView } = useServices().platform.imageCodec;
  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      // Inverted colours would falsify a clinical photo.
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    >
      {jpeg && (
        <ImageView
          jpeg={jpeg}
          resizeMode={resizeMode}
          shouldRetainImage={shouldRetainImage}
        />
      )}
    </View>
  );
}
