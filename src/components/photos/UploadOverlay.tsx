import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { photoText } from '../../i18n/photos';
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
      <PhotoOverlay isFailure icon={CircleAlert} text={photoText.notSent} />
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
          ? photoText.uploadRetrying
          : photoText.uploadWaiting
      }
    />
  ) : (
    <ProgressOverlay label={photoText.uploading} progress={progress} />
  );
}
