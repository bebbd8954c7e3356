import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { t } from '../../i18n';
import type { CaseView } from '../../services/features/cases/caseView';
import { AppText } from '../../ui';
import { OutOfDateMark } from '../gaps/OutOfDateMark';
import { useIsStateOutOfDate } from '../gaps/useIsStateOutOfDate';
import { SearchableText } from '../highlighting/SearchableText';
import { CardHeading } from '../message/CardHeading';
import { CaseStatusPill } from './CaseStatusPill';

/** The lines that tell one case from another. */
export function CaseIdentity({ view }: { view: CaseView }) {
  const { status, title, patientReference, caseMessage } = view;
  const isStatusOutOfDate = useIsStateOutOfDate(view);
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
      {isStatusOutOfDate && status !== 'deleted' && (
        <OutOfDateMark label={t('gaps.statusOutOfDate')} />
      )}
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
