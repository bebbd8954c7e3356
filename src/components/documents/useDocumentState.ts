import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { DownloadStatus } from '../../services/messaging/attachments/attachmentDownloader';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type { MessageRef } from '../../services/messaging/model/types';

export type DocumentState =
  DownloadStatus | 'downloading' | 'upload_pending' | 'uploading' | 'deleted';

function getTransfer(
  { attachments, outbox }: ScreenSession,
  ref: AttachmentRef,
): { state: DocumentState; progress: number | null } {
  const item = outbox.getItem(ref);
  if (item && !item.failure && outbox.isAwaitingUpload(item)) {
    const progress = attachments.getUploadProgress(ref);
    return {
      state: progress === null ? 'upload_pending' : 'uploading',
      progress,
    };
  }
  const status = attachments.getDownloadStatus(ref);
  const progress = attachments.getDownloadProgress(ref);
  const isDownloading =
    progress !== null && (status === 'pending' || status === 'failed');
  return { state: isDownloading ? 'downloading' : status, progress };
}

/** Null when the message is deleted or hidden. */
export function useDocumentState({ conversationId, messageId }: MessageRef) {
  return useLiveQuery(
    session => {
      const ref = { conversationId, messageId, attachmentIndex: 0 };
      const content = session.timelineReader.getMessage(ref)?.content;
      if (content?.kind !== 'document') {
        return null;
      }
      const [file] = content.files;
      return {
        ref,
        fileName: content.fileName,
        caption: content.text,
        byteCount: file?.byteCount ?? 0,
        isStored:
          !!file && session.attachments.getDownloadStatus(ref) === 'stored',
        ...(file
          ? getTransfer(session, ref)
          : { state: 'deleted' as const, progress: null }),
      };
    },
    [conversationId, messageId],
  );
}
