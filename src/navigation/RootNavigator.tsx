import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PrivacyCover } from '../components/app/PrivacyCover';
import { TransferStatusPage } from '../components/deviceTransfer/TransferStatusPage';
import { IdleLockScope } from '../components/lock/IdleLockScope';
import { useAppSelector } from '../hooks/useAppSelector';
import { useLanguage } from '../hooks/useLanguage';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { ActiveSessionContext, useServices } from '../hooks/useServices';
import { CrashScreen } from '../screens/CrashScreen';
import { MigrationScreen } from '../screens/MigrationScreen';
import { StartFailedScreen } from '../screens/StartFailedScreen';
import { TransferCompleteScreen } from '../screens/TransferCompleteScreen';
import { OverlayProvider } from '../ui';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SessionNavigator } from './SessionNavigator';

export function RootNavigator() {
  const { groupLinks, platform } = useServices();
  useEffect(() => groupLinks.startReceiving(), [groupLinks]);
  useScreenCaptureBlock(
    useAppSelector(state => state.policy.isCaptureAlwaysBlocked),
  );
  useLanguage();
  return (
    <>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={error => platform.crashReporter.reportError(error)}
      >
        <PhaseNavigator />
      </ErrorBoundary>
      <PrivacyCover />
    </>
  );
}

/** Each branch has its own query cache and overlays, so a wipe unmounts everything that held the account's data. */
function PhaseNavigator() {
  const { sessionManager } = useServices();
  const phase = useAppSelector(state => state.session.phase);
  const isTransferComplete = useAppSelector(
    state => state.transfer.step.kind === 'completed',
  );
  if (isTransferComplete) {
    return <TransferCompleteScreen />;
  }
  switch (phase) {
    case 'starting':
      return null;
    case 'transferring':
      return (
        <OverlayProvider>
          <TransferStatusPage />
        </OverlayProvider>
      );
    case 'migrating':
      return <MigrationScreen />;
    case 'startFailed':
      return (
        <OverlayProvider>
          <StartFailedScreen />
        </OverlayProvider>
      );
    case 'signedOut':
    case 'deviceChoice':
    case 'profileSetup':
    case 'pinSetup':
      return <OnboardingNavigator phase={phase} />;
    case 'active':
    case 'replaced':
      return (
        <ActiveSessionContext value={sessionManager.getSession()}>
          <IdleLockScope>
            <SessionNavigator />
          </IdleLockScope>
        </ActiveSessionContext>
      );
  }
}
