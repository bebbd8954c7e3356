import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Upload from 'lucide-react-native/icons/upload';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { MessageRef } from '../../services/messaging/model/types';
import { pressScales } from '../../theme';
import { type IconComponent, PressableScale } from '../../ui';
import { DocumentLabel } from './DocumentLabel';
import { type DocumentState, useDocumentState } from './useDocumentState';

const STATE_ICONS: Record<DocumentState, IconComponent> = {
  stored: FileText,
  on_request: Download,
  pending: Pause,
  downloading: Pause,
  failed: RotateCw,
  unavailable: FileX,
  deleted: FileX,
  upload_pending: Upload,
  uploading: Upload,
};

interface DocumentButtonProps {
  messageRef: MessageRef;
  isOnAccent?: boolean;
}

/** A document's name and transfer state. A press opens it, or starts or pauses its download. */
export function DocumentButton({
  messageRef,
  isOnAccent,
}: DocumentButtonProps) {
  const { attachments } = useSession();
  const navigation = useMainNavigation();
  const document = useDocumentState(messageRef);
  if (!document) {
    return null;
  }
  const { ref, fileName, byteCount, isStored, state, progress } = document;
  const statusText = t(`documents.states.${state}`, {
    size: formatFileSize(byteCount),
    percent: Math.round((progress ?? 0) * 100),
  });

  function handlePress(): void {
    if (isStored) {
      navigation.navigate('DocumentViewer', { documentRef: ref });
    } else if (state === 'pending' || state === 'downloading') {
      saveOrShowError(() => attachments.pauseDownload(ref));
    } else {
      saveOrShowError(() => attachments.retryDownload(ref));
    }
  }

  return (
    <PressableScale
      role="button"
      aria-label={t('documents.label', { fileName, status: statusText })}
      disabled={state === 'unavailable' || state === 'deleted'}
      pressedScale={pressScales.card}
      onPress={handlePress}
    >
      <DocumentLabel
        fileName={fileName}
        statusText={statusText}
        icon={STATE_ICONS[state]}
        isOnAccent={isOnAccent}
      />
    </PressableScale>
  );
}
