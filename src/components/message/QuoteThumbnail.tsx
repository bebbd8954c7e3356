import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type { StoredKind } from '../payloads/payloadText';
import { usePayloadViews } from '../payloads/usePayloadViews';

interface QuoteThumbnailProps {
  /** Of the quoted message. */
  kind: StoredKind;
  attachmentRef: AttachmentRef;
  size: number;
}

export function QuoteThumbnail({ kind, ...props }: QuoteThumbnailProps) {
  const { Thumbnail } = usePayloadViews()[kind];
  return Thumbnail && <Thumbnail {...props} />;
}
