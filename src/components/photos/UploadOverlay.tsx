import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageRef } from '../../services/messaging/model/types';
import { PhotoOverlay } from './PhotoOverlay';
import { ProgressOverlay } from './ProgressOverlay';

/** The state of a photo message that is still in the outbox. */
export function UploadOverlay({ messageRef }: { messageRef: MessageRef }) {
  const { isAwaitingUpload } = useSession().outbox;
  const { item, progress } = useLiveQuery(
    ({ outbox, attachments }) => ({
      item: outbox.getItem(messageRef),
      progress: attachments.getUploadProgress(messageRef),
    }),
    [messageRef],
  );
  if (item?.failure) {
    return (
      <PhotoOverlay isFailure icon={CircleAlert} text={t('photos.notSent')} />
    );
  }
  if (!item || !isAwaitingUpload(item)) {
    return null;
  }
  return progress === null ? (
    <PhotoOverlay
      icon={Clock}
      text={
        item.hasUploadFailed
          ? t('photos.uploadRetrying')
          : t('photos.uploadWaiting')
      }
    />
  ) : (
    <ProgressOverlay label={t('photos.uploading')} progress={progress} />
  );
}
