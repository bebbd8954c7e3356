import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useRef } from 'react';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { RecordingOutcome } from '../../services/features/voiceNotes/voiceRecorder';
import type { TimelineRef } from '../../services/messaging/model/types';
import { IconButton, showToast, useConfirmation, useHaptics } from '../../ui';

interface RecordButtonProps {
  timeline: TimelineRef;
  isRecording: boolean;
}

/** A tap starts or stops the recording. A hold records until the release, so the button must stay mounted. */
export function RecordButton({ timeline, isRecording }: RecordButtonProps) {
  const { voiceNotes, platform, scheduler } = useSession();
  const requestConfirmation = useConfirmation();
  const haptics = useHaptics();
  const isHeldRef = useRef(false);

  useEffect(
    () => () => {
      if (voiceNotes.getRecordingProgress(timeline)) {
        void voiceNotes.stopRecording('interrupted');
      }
    },
    [timeline, voiceNotes],
  );

  async function explainOutcome(outcome: RecordingOutcome): Promise<void> {
    if (outcome === 'denied') {
      const isConfirmed = await requestConfirmation({
        ...t('voiceNotes.microphoneDenied', { returnObjects: true }),
        icon: MicOff,
        confirmLabel: t('permissions.openSettings'),
        cancelLabel: t('permissions.notNow'),
      });
      if (isConfirmed) {
        await platform.links.openAppSettings();
      }
    } else if (outcome !== 'stopped' && outcome !== 'cancelled') {
      showToast({ tone: 'info', text: t(`voiceNotes.outcomes.${outcome}`) });
    }
  }

  function startRecording(): void {
    haptics.triggerFeedback('light');
    scheduler.runInBackground(() =>
      voiceNotes.recordDraft(timeline).then(explainOutcome, error => {
        showToast({ tone: 'error', text: t('voiceNotes.recordingFailed') });
        throw error;
      }),
    );
  }

  function stopRecording(): void {
    haptics.triggerFeedback('light');
    void voiceNotes.stopRecording('stopped');
  }

  return (
    <IconButton
      icon={isRecording ? Square : Mic}
      iconSize={isRecording ? 16 : 22}
      variant={isRecording ? 'accent' : 'plain'}
      label={isRecording ? t('voiceNotes.stop') : t('voiceNotes.record')}
      onPress={isRecording ? stopRecording : startRecording}
      onLongPress={() => {
        isHeldRef.current = true;
        startRecording();
      }}
      onPressOut={() => {
        if (isHeldRef.current) {
          isHeldRef.current = false;
          stopRecording();
        }
      }}
    />
  );
}
