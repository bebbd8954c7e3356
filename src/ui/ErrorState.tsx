import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { commonText } from '../i18n/common';
import { EmptyState } from './EmptyState';
import type { IconComponent } from './iconComponent';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  isRetrying?: boolean;
  title?: string;
  body?: string;
  icon?: IconComponent;
}

export function ErrorState({
  onRetry,
  isRetrying,
  title = commonText.loadFailedTitle,
  body = commonText.loadFailedBody,
  icon = CloudAlert,
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={icon}
      title={title}
      body={body}
      action={{
        label: commonText.retry,
        variant: 'secondary',
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
