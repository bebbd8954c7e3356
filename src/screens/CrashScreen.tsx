import type { FallbackProps } from 'react-error-boundary';
import { RecoveryPage } from '../components/app/RecoveryPage';
import { appText } from '../i18n/app';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <RecoveryPage
      title={appText.crashTitle}
      body={appText.crashBody}
      action={{ label: appText.crashAction, onPress: resetErrorBoundary }}
    />
  );
}
