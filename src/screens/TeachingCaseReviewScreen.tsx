import { useQuery } from '@tanstack/react-query';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { TeachingCaseForm } from '../components/teachingLibrary/TeachingCaseForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { prepareTeachingCase } from '../services/features/teachingLibrary/prepareTeachingCase';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  StackHeader,
} from '../ui';

export function TeachingCaseReviewScreen({
  navigation,
  route,
}: MainScreenProps<'TeachingCaseReview'>) {
  const session = useSession();
  // The photos must be released from memory when the screen unmounts.
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['teachingCaseDraft', route.key],
    queryFn: () => prepareTeachingCase(session, route.params),
    staleTime: 'static',
    gcTime: 0,
  });
  return data ? (
    <TeachingCaseForm draft={data} />
  ) : (
    <Screen>
      <StackHeader
        title={t('cases.actions.addToLibrary')}
        onBack={navigation.goBack}
      />
      {isPending && <LoadingState />}
      {error && <ErrorState body={getErrorText(error)} onRetry={refetch} />}
      {data === null && (
        <EmptyState
          icon={ClipboardX}
          title={t('teachingLibrary.form.unavailableTitle')}
          body={t('teachingLibrary.form.unavailableBody')}
        />
      )}
    </Screen>
  );
}
