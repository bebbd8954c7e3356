import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { CaseDraftLoader } from '../components/cases/CaseDraftLoader';
import { CaseForm } from '../components/cases/CaseForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { prepareSecondOpinion } from '../services/features/cases/caseSharing';
import { Notice } from '../ui';

export function SecondOpinionReviewScreen({
  navigation,
  route,
}: MainScreenProps<'SecondOpinionReview'>) {
  const { source, conversationId } = route.params;
  const session = useSession();
  return (
    <CaseDraftLoader
      title={t('cases.secondOpinion')}
      unavailableTitle={t('secondOpinion.unavailableTitle')}
      unavailableBody={t('secondOpinion.unavailableBody')}
      loadDraft={() => prepareSecondOpinion(session, source)}
    >
      {draft => (
        <CaseForm
          conversationId={conversationId}
          secondOpinion={draft}
          onBack={navigation.goBack}
          onDidSend={() => {
            navigation.popToTop();
            navigation.push('Conversation', { conversationId });
          }}
        >
          <Notice icon={ShieldCheck} text={t('secondOpinion.explanation')} />
          {draft.isOutOfDate && (
            <Notice tone="warning" text={t('secondOpinion.outOfDate')} />
          )}
          {draft.missingCount > 0 && (
            <Notice
              tone="warning"
              text={t('secondOpinion.missingPhotos', {
                count: draft.missingCount,
              })}
            />
          )}
        </CaseForm>
      )}
    </CaseDraftLoader>
  );
}
