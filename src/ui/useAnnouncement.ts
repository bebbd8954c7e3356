import { createContext, use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True beneath the lock. Hiding a view from screen readers does not stop its announcements. */
export const AnnouncementsMutedContext = createContext(false);

/** Speaks `text` when it appears or changes. On iOS and Android, `role="alert"` alone announces nothing. */
export function useAnnouncement(text: string | undefined): void {
  const isMuted = use(AnnouncementsMutedContext);
  const announceText = useEffectEvent((spokenText: string) => {
    if (!isMuted) {
      AccessibilityInfo.announceForAccessibility(spokenText);
    }
  });
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
