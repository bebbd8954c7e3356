import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  body?: string;
}

export function ErrorState({
  onRetry,
  title = t('common.loadFailedTitle'),
  body = t('common.loadFailedBody'),
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      body={body}
      action={{
        label: t('common.retry'),
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
