import Download from 'lucide-react-native/icons/download';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import type { BodyProps } from '../payloads/payloadView';
import { PlayerControls } from './PlayerControls';

const DELETED_RECORDING = { durationMs: 1, waveform: [] };

const getPercent = (progress: number | null) =>
  Math.round(100 * (progress ?? 0));

export const getVoiceNoteBubbleStyle = () => styles.bubble;

export function VoiceNoteBody({
  message,
  isOnAccent,
  accessibilityProps,
}: BodyProps<'voice'>) {
  const { attachments, voiceNotes } = useSession();
  const { conversationId, messageId } = message;
  const ref = useMemo(
    () => ({ conversationId, messageId, attachmentIndex: 0 }),
    [conversationId, messageId],
  );
  const { status, downloadProgress, uploadProgress } = useLiveQuery(
    () => ({
      status: attachments.getDownloadStatus(ref),
      downloadProgress: attachments.getDownloadProgress(ref),
      uploadProgress: attachments.getUploadProgress(ref),
    }),
    [attachments, ref],
  );

  function getStatusProps() {
    switch (status) {
      case 'pending':
        return {
          buttonOverrides: { isDisabled: true },
          statusText: t('voiceNotes.downloading', {
            percent: getPercent(downloadProgress),
          }),
        };
      case 'on_request':
      case 'failed':
        return {
          buttonOverrides: {
            icon: Download,
            label: t('voiceNotes.download'),
            onPress: () => attachments.retryDownload(ref),
          },
          statusText: t('voiceNotes.notDownloaded'),
        };
      case 'unavailable':
        return {
          buttonOverrides: { icon: MicOff, isDisabled: true },
          statusText: t('voiceNotes.unavailable'),
        };
      case 'stored':
        if (uploadProgress !== null) {
          const percent = getPercent(uploadProgress);
          return { statusText: t('voiceNotes.uploading', { percent }) };
        }
        return message.isUnread && { statusText: t('voiceNotes.notPlayed') };
    }
  }

  return (
    <View>
      <View {...accessibilityProps} style={StyleSheet.absoluteFill} />
      <PlayerControls
        audioId={getAttachmentKey(ref)}
        metadata={message.content.recordings[0] ?? DELETED_RECORDING}
        playLabel={t('voiceNotes.play')}
        onPlay={() => voiceNotes.playMessage(ref)}
        isOnAccent={isOnAccent}
        {...getStatusProps()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { width: 264, paddingHorizontal: 8, paddingBottom: 6 },
});
