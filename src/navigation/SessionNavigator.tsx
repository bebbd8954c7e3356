import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryScope } from '../components/app/QueryScope';
import { ReadOnlyFrame } from '../components/app/ReadOnlyFrame';
import { LockGate } from '../components/lock/LockGate';
import { BannerStack } from '../components/notifications/BannerStack';
import { MessageBanner } from '../components/notifications/MessageBanner';
import { SenderAlertToast } from '../components/urgency/SenderAlertToast';
import { LockScreen } from '../screens/LockScreen';
import { OverlayProvider } from '../ui';
import { MainNavigator } from './MainNavigator';
import { RouteReporter } from './RouteReporter';
import type { MainStackParamList } from './routes/types';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { TransferPrompter } from './TransferPrompter';
import { useBannerNavigation } from './useBannerNavigation';
import { useGroupLinkNavigation } from './useGroupLinkNavigation';

export function SessionNavigator() {
  const navigationRef = useNavigationContainerRef<MainStackParamList>();
  const openBannerTarget = useBannerNavigation(navigationRef);
  useGroupLinkNavigation(navigationRef);
  return (
    <QueryScope>
      <LockGate lockScreen={<LockScreen />}>
        <OverlayProvider>
          <ReadOnlyFrame>
            <ThemedNavigationContainer ref={navigationRef}>
              <MainNavigator />
            </ThemedNavigationContainer>
          </ReadOnlyFrame>
          <RouteReporter navigationRef={navigationRef} />
          <TransferPrompter navigationRef={navigationRef} />
        </OverlayProvider>
      </LockGate>
      <BannerStack>
        <SenderAlertToast onOpen={openBannerTarget} />
        <MessageBanner onOpen={openBannerTarget} />
      </BannerStack>
    </QueryScope>
  );
}
