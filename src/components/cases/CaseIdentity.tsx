import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { caseText } from '../../i18n/cases';
import type { CaseView } from '../../services/features/cases/caseView';
import { AppText } from '../../ui';
import { CardHeading } from './CardHeading';
import { CaseStatusPill } from './CaseStatusPill';

/** The lines that tell one case from another. */
export function CaseIdentity({
  view: { status, title, card },
}: {
  view: CaseView;
}) {
  const patientReference = card?.content.details.patientReference;
  return (
    <>
      <CardHeading
        icon={ClipboardList}
        label={
          card?.content.isSecondOpinion ? caseText.secondOpinion : caseText.case
        }
      >
        <CaseStatusPill status={status} />
      </CardHeading>
      <AppText
        variant="headline"
        tone={title === null ? 'secondary' : 'primary'}
      >
        {title ?? caseText.deletedTitle}
      </AppText>
      {patientReference ? (
        <AppText variant="subtitle" weight="600" tone="secondary">
          {caseText.formatPatient(patientReference)}
        </AppText>
      ) : null}
    </>
  );
}
