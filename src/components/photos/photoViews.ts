import ImageIcon from 'lucide-react-native/icons/image';
import type { PayloadViews } from '../payloads/payloadView';
import { getPhotoBubbleStyle, PhotoBody } from './PhotoBody';
import { photoTexts } from './photoTexts';
import { PhotoThumbnail } from './PhotoThumbnail';

export const photoViews = {
  photo: {
    ...photoTexts.photo,
    Body: PhotoBody,
    isCard: false,
    getBubbleStyle: getPhotoBubbleStyle,
    previewIcon: ImageIcon,
    Thumbnail: PhotoThumbnail,
    // The composer sends photos, with its draft as their caption.
    form: null,
  },
} satisfies Partial<PayloadViews>;
