import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { t } from '../../i18n';
import type { CaseView } from '../../services/features/cases/caseView';
import { AppText } from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { CardHeading } from '../message/CardHeading';
import { CaseStatusPill } from './CaseStatusPill';

/** The lines that tell one case from another. */
export function CaseIdentity({
  view: { status, title, patientReference, caseMessage },
}: {
  view: CaseView;
}) {
  const isReferenceShared = !!caseMessage?.content.details.patientReference;
  return (
    <>
      <CardHeading
        icon={ClipboardList}
        label={
          caseMessage?.content.isSecondOpinion
            ? t('cases.secondOpinion')
            : t('cases.case')
        }
      >
        <CaseStatusPill status={status} />
      </CardHeading>
      <SearchableText
        variant="headline"
        tone={title === null ? 'secondary' : 'primary'}
        text={title ?? t('cases.deletedTitle')}
      />
      {patientReference ? (
        <AppText variant="subtitle" weight="600" tone="secondary">
          {t(isReferenceShared ? 'cases.patient' : 'cases.privatePatient', {
            reference: patientReference,
          })}
        </AppText>
      ) : null}
    </>
  );
}
