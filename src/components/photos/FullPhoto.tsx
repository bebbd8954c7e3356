import ImageOff from 'lucide-react-native/icons/image-off';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import { EmptyState } from '../../ui';
import { JpegImage } from './JpegImage';
import { ProgressOverlay } from './ProgressOverlay';
import { usePhotoDetails } from './usePhotoDetails';
import { usePhotoJpeg } from './usePhotoJpeg';

/** The decrypted photo, or the reason why it cannot be shown. Each photo needs its own `key`. */
export function FullPhoto({ photoRef }: { photoRef: AttachmentRef }) {
  const { attachments } = useSession();
  const details = usePhotoDetails(photoRef);
  const { jpeg, status, downloadProgress } = usePhotoJpeg(photoRef, 'full');
  if (!details) {
    return (
      <EmptyState
        icon={ImageOff}
        {...t('photoViewer.errors.unavailable', { returnObjects: true })}
      />
    );
  }
  if (status === 'failed' || status === 'unavailable') {
    return (
      <EmptyState
        icon={ImageOff}
        {...t(`photoViewer.errors.${status}`, { returnObjects: true })}
        action={{
          label: t('common.retry'),
          onPress: () => attachments.retryDownload(photoRef),
        }}
      />
    );
  }
  return (
    <>
      <JpegImage
        jpeg={jpeg}
        resizeMode="contain"
        label={details.label}
        shouldRetainImage
      />
      {status === 'pending' && (
        <ProgressOverlay
          label={t('photos.downloading')}
          progress={downloadProgress}
        />
      )}
    </>
  );
}
