import { View } from 'react-native';
import { usePhotoJpeg } from '../../hooks/usePhotoJpeg';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { createThemedStyles } from '../../theme';
import { JpegImage } from './JpegImage';

interface PhotoThumbnailProps {
  photoRef: AttachmentRef;
  size: number;
}

/** Decorative: the text beside it names the photo. */
export function PhotoThumbnail({ photoRef, size }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { jpeg } = usePhotoJpeg(photoRef, 'thumbnail');
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <JpegImage jpeg={jpeg} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.controlFill,
  },
}));
