import { useQuery } from '@tanstack/react-query';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { CaseForm } from '../components/cases/CaseForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { prepareSecondOpinion } from '../services/features/cases/caseSharing';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  StackHeader,
} from '../ui';

export function SecondOpinionReviewScreen({
  navigation,
  route,
}: MainScreenProps<'SecondOpinionReview'>) {
  const { source, conversationId } = route.params;
  const session = useSession();
  // The photos must be released from memory when the screen unmounts.
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['secondOpinion', route.key],
    queryFn: () => prepareSecondOpinion(session, source),
    staleTime: 'static',
    gcTime: 0,
  });

  if (data) {
    return (
      <CaseForm
        conversationId={conversationId}
        secondOpinion={data}
        onBack={navigation.goBack}
        onDidSend={() => {
          navigation.popToTop();
          navigation.push('Conversation', { conversationId });
        }}
      >
        <Notice icon={ShieldCheck} text={t('secondOpinion.explanation')} />
        {data.isOutOfDate && (
          <Notice tone="warning" text={t('secondOpinion.outOfDate')} />
        )}
        {data.missingCount > 0 && (
          <Notice
            tone="warning"
            text={t('secondOpinion.missingPhotos', {
              count: data.missingCount,
            })}
          />
        )}
      </CaseForm>
    );
  }
  return (
    <Screen>
      <StackHeader
        title={t('cases.secondOpinion')}
        onBack={navigation.goBack}
      />
      {isPending && <LoadingState />}
      {error && <ErrorState body={getErrorText(error)} onRetry={refetch} />}
      {data === null && (
        <EmptyState
          icon={ClipboardX}
          title={t('secondOpinion.unavailableTitle')}
          body={t('secondOpinion.unavailableBody')}
        />
      )}
    </Screen>
  );
}
