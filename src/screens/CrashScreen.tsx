import type { FallbackProps } from 'react-error-boundary';
import { RecoveryPage } from '../components/app/RecoveryPage';
import { t } from '../i18n';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <RecoveryPage
      title={t('app.crashTitle')}
      body={t('app.crashBody')}
      action={{ label: t('app.crashAction'), onPress: resetErrorBoundary }}
    />
  );
}
