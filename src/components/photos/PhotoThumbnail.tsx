import { View } from 'react-native';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { createThemedStyles } from '../../theme';
import { JpegImage } from './JpegImage';
import { usePhotoJpeg } from './usePhotoJpeg';

interface PhotoThumbnailProps {
  attachmentRef: AttachmentRef;
  size: number;
}

/** Decorative: the text beside it names the photo. */
export function PhotoThumbnail({ attachmentRef, size }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { jpeg } = usePhotoJpeg(attachmentRef, 'thumbnail');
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
