import { CaseDraftLoader } from '../components/cases/CaseDraftLoader';
import { TeachingCaseForm } from '../components/teachingLibrary/TeachingCaseForm';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { prepareTeachingCase } from '../services/features/teachingLibrary/prepareTeachingCase';

export function TeachingCaseReviewScreen({
  route,
}: MainScreenProps<'TeachingCaseReview'>) {
  const session = useSession();
  return (
    <CaseDraftLoader
      title={t('cases.actions.addToLibrary')}
      unavailableTitle={t('teachingLibrary.form.unavailableTitle')}
      unavailableBody={t('teachingLibrary.form.unavailableBody')}
      loadDraft={() => prepareTeachingCase(session, route.params)}
    >
      {draft => <TeachingCaseForm draft={draft} />}
    </CaseDraftLoader>
  );
}
