import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { BeneathLockContext } from './beneathLockContext';

/** Speaks `text` when it appears or changes. On iOS and Android, `role="alert"` alone announces nothing. */
export function useAnnouncement(text: string | undefined): void {
  const isMuted = use(BeneathLockContext);
  const announceText = useEffectEvent((announcementText: string) => {
    if (!isMuted) {
      AccessibilityInfo.announceForAccessibility(announcementText);
    }
  });
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
