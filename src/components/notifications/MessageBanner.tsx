import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { Banner } from '../../services/features/notifications/notifications';
import { useHaptics } from '../../ui';
import { ToastPill } from '../../ui/ToastPill';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { describeBanner } from './describeBanner';

interface MessageBannerProps {
  onOpen: (target: Banner['target']) => void;
}

/** Rendered from live state instead of through `showToast`, so that it follows the lock and deletions. */
export function MessageBanner({ onOpen }: MessageBannerProps) {
  const { notifications } = useSession();
  const views = usePayloadViews();
  const haptics = useHaptics();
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
      return state && { ...state, ...describeBanner(state, session, views) };
    },
    [isLocked, arePreviewsEnabled, views],
  );
  const hapticKind = banner && (banner.isUrgent ? 'error' : 'light');

  useEffect(() => {
    if (hapticKind) {
      haptics.triggerFeedback(hapticKind);
    }
  }, [haptics, hapticKind]);

  return (
    banner && (
      <View testID="message-banner">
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
