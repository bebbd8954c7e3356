import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { CaseCorrectionForm } from '../components/cases/CaseCorrectionForm';
import { useCaseView } from '../components/cases/useCaseView';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { listCaseActions } from '../services/features/cases/caseView';
import { EmptyState, Screen, StackHeader } from '../ui';

export function CaseCorrectionScreen({
  navigation,
  route: { params },
}: MainScreenProps<'CaseCorrection'>) {
  const { caseMessage } = useCaseView(params);
  const canSend = useLiveQuery(
    session => listCaseActions(session, params).includes('correct'),
    [params],
  );
  return caseMessage ? (
    <CaseCorrectionForm
      key={caseMessage.messageId}
      caseMessage={caseMessage}
      canSend={canSend}
      onBack={navigation.goBack}
    />
  ) : (
    <Screen>
      <StackHeader
        title={t('cases.actions.correct')}
        onBack={navigation.goBack}
      />
      <EmptyState
        icon={ClipboardX}
        title={t('secondOpinion.unavailableTitle')}
        body={t('secondOpinion.unavailableBody')}
      />
    </Screen>
  );
}
