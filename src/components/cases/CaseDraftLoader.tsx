import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { getErrorText } from '../../i18n/getErrorText';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  StackHeader,
} from '../../ui';

interface CaseDraftLoaderProps<Draft> {
  title: string;
  unavailableTitle: string;
  unavailableBody: string;
  /** Resolves to null when the case cannot be copied. */
  loadDraft: () => Promise<Draft | null>;
  children: (draft: Draft) => ReactNode;
}

/** The screen of a form that starts from a copy of a case. */
export function CaseDraftLoader<Draft extends object>({
  title,
  unavailableTitle,
  unavailableBody,
  loadDraft,
  children,
}: CaseDraftLoaderProps<Draft>) {
  const navigation = useMainNavigation();
  // The photos must be released from memory when the screen unmounts.
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['caseDraft', useRoute().key],
    queryFn: loadDraft,
    staleTime: 'static',
    gcTime: 0,
  });
  return data ? (
    children(data)
  ) : (
    <Screen>
      <StackHeader title={title} onBack={navigation.goBack} />
      {isPending && <LoadingState />}
      {error && <ErrorState body={getErrorText(error)} onRetry={refetch} />}
      {data === null && (
        <EmptyState
          icon={ClipboardX}
          title={unavailableTitle}
          body={unavailableBody}
        />
      )}
    </Screen>
  );
}
