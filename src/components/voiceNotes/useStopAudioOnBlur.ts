import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '../../hooks/useServices';

/** Nothing records or plays after the user has left the screen that has its controls. */
export function useStopAudioOnBlur(): void {
  const { voiceNotes } = useSession();
  useFocusEffect(
    useCallback(
      () => () => {
        void voiceNotes.stopRecording('interrupted');
        void voiceNotes.player.pausePlayback();
      },
      [voiceNotes],
    ),
  );
}
