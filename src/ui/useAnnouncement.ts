import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it appears or changes. On iOS and Android, `role="alert"` alone announces nothing. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
