import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { commonText } from '../i18n/common';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  body?: string;
}

export function ErrorState({
  onRetry,
  title = commonText.loadFailedTitle,
  body = commonText.loadFailedBody,
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CloudAlert}
      title={title}
      body={body}
      action={{
        label: commonText.retry,
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
