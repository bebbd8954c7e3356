import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { PrivacyCover } from '../components/app/PrivacyCover';
import { QueryScope } from '../components/app/QueryScope';
import { LockGate } from '../components/lock/LockGate';
import { useAppSelector } from '../hooks/useAppSelector';
import { ActiveSessionContext, useServices } from '../hooks/useServices';
import { appText } from '../i18n/app';
import { LockScreen } from '../screens/LockScreen';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { OverlayProvider } from '../ui';
import { MainNavigator } from './MainNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator() {
  const { crashReporter } = useServices().platform;
  return (
    <ErrorBoundary
      onError={error => crashReporter.reportError(error)}
      renderFallback={resetBoundary => (
        <RecoveryScreen
          title={appText.crashTitle}
          body={appText.crashBody}
          action={{ label: appText.crashAction, onPress: resetBoundary }}
        />
      )}
    >
      <PhaseNavigator />
    </ErrorBoundary>
  );
}

/** Each branch has its own query cache and overlays, so a wipe unmounts everything that held the account's data. */
function PhaseNavigator() {
  const { sessionManager } = useServices();
  const phase = useAppSelector(state => state.session.phase);

  switch (phase) {
    case 'active':
    case 'replaced':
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
    default:
      return <PrivacyCover />;
  }
}
