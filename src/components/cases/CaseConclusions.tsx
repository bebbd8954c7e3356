import { t } from '../../i18n';
import type { CaseView } from '../../services/features/cases/caseView';
import { CaseSection } from './CaseSection';

interface CaseConclusionsProps {
  view: CaseView;
  numberOfLines?: number;
}

export function CaseConclusions({ view, numberOfLines }: CaseConclusionsProps) {
  return (
    <>
      <CaseSection
        label={t('cases.conclusion')}
        text={view.conclusion?.text}
        tone="success"
        numberOfLines={numberOfLines}
      />
      <CaseSection
        label={t('cases.conflictingConclusion')}
        text={view.staleConclusion?.text}
        tone="warning"
        numberOfLines={numberOfLines}
      />
    </>
  );
}
