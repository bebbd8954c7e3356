import Trash from 'lucide-react-native/icons/trash';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { useTheme } from '../../theme';
import { IconButton, useConfirmation } from '../../ui';

/** Stops a running recording first, which stays as a draft unless the user confirms. */
export function DiscardButton({ timeline }: { timeline: TimelineRef }) {
  const { colors } = useTheme();
  const { voiceNotes } = useSession();
  const requestConfirmation = useConfirmation();

  async function discardRecording(): Promise<void> {
    await voiceNotes.stopRecording('stopped');
    const isConfirmed =
      voiceNotes.getDraft(timeline) &&
      (await requestConfirmation({
        ...t('voiceNotes.discardConfirmation', { returnObjects: true }),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await voiceNotes.discardDraft(timeline).catch(showErrorToast);
    }
  }

  return (
    <IconButton
      icon={Trash}
      color={colors.dangerText}
      label={t('voiceNotes.discard')}
      onPress={discardRecording}
    />
  );
}
