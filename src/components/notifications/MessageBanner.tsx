import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { describeBanner } from '../../i18n/notifications';
import type { Banner } from '../../services/notifications/notifications';
import { sizes, spacing } from '../../theme';
import { useHaptics } from '../../ui';
import { ToastPill } from '../../ui/ToastPill';

interface MessageBannerProps {
  onOpen: (target: Banner['target']) => void;
}

/** Rendered from live state instead of through `showToast`, so that it follows the lock and deletions. */
export function MessageBanner({ onOpen }: MessageBannerProps) {
  const { notifications } = useSession();
  const haptics = useHaptics();
  const insets = useSafeAreaInsets();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const arePreviewsEnabled = useAppSelector(
    state => state.preferences.arePreviewsEnabled,
  );
  const banner = useLiveQuery(
    session => {
      const state = session.notifications.getBanner(
        isLocked,
        arePreviewsEnabled,
      );
      return state && { ...state, ...describeBanner(state, session) };
    },
    [isLocked, arePreviewsEnabled],
  );
  const isVisible = banner !== null;

  useEffect(() => {
    if (isVisible) {
      haptics.triggerFeedback('light');
    }
  }, [haptics, isVisible]);

  return (
    banner && (
      <View
        style={[styles.position, { top: insets.top + spacing.xs }]}
        testID="message-banner"
      >
        <ToastPill
          tone={banner.isUrgent ? 'warning' : 'info'}
          icon={banner.isUrgent ? undefined : MessageCircle}
          title={banner.title}
          text={banner.text}
          onPress={() => {
            notifications.dismissBanner();
            onOpen(banner.target);
          }}
        />
      </View>
    )
  );
}

// The side margins keep a header's Back button and last action reachable.
const SIDE_MARGIN = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  position: { position: 'absolute', left: SIDE_MARGIN, right: SIDE_MARGIN },
});
