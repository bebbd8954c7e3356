import { QueryScope } from '../components/app/QueryScope';
import { LockGate } from '../components/lock/LockGate';
import { ActiveSessionContext, useServices } from '../hooks/useServices';
import { LockScreen } from '../screens/LockScreen';
import { OverlayProvider } from '../ui';
import { MainNavigator } from './MainNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SessionNavigator() {
  const { sessionManager } = useServices();
  return (
    <ActiveSessionContext value={sessionManager.getSession()}>
      <QueryScope>
        <LockGate lockScreen={<LockScreen />}>
          <OverlayProvider>
            <ThemedNavigationContainer>
              <MainNavigator />
            </ThemedNavigationContainer>
          </OverlayProvider>
        </LockGate>
      </QueryScope>
    </ActiveSessionContext>
  );
}
