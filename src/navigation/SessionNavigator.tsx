import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryScope } from '../components/app/QueryScope';
import { ReadOnlyFrame } from '../components/app/ReadOnlyFrame';
import { LockGate } from '../components/lock/LockGate';
import { MessageBanner } from '../components/notifications/MessageBanner';
import { SenderAlertToasts } from '../components/urgency/SenderAlertToasts';
import { LockScreen } from '../screens/LockScreen';
import { OverlayProvider } from '../ui';
import { MainNavigator } from './MainNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { MainStackParamList } from './types';
import { getVisibleTimeline, useBannerNavigation } from './useBannerNavigation';

export function SessionNavigator() {
  const navigationRef = useNavigationContainerRef<MainStackParamList>();
  const openBannerTarget = useBannerNavigation(navigationRef);
  return (
    <QueryScope>
      <LockGate lockScreen={<LockScreen />}>
        <OverlayProvider>
          <ReadOnlyFrame>
            <ThemedNavigationContainer ref={navigationRef}>
              <MainNavigator />
            </ThemedNavigationContainer>
          </ReadOnlyFrame>
        </OverlayProvider>
      </LockGate>
      <MessageBanner onOpen={openBannerTarget} />
      <SenderAlertToasts
        hasBannerOnScreen={conversationId =>
          navigationRef.isReady() &&
          (navigationRef.getCurrentRoute()?.name === 'Chats' ||
            getVisibleTimeline(navigationRef)?.conversationId ===
              conversationId)
        }
        onOpen={openBannerTarget}
      />
    </QueryScope>
  );
}
