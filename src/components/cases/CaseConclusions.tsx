import { caseText } from '../../i18n/cases';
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
        label={caseText.conclusion}
        text={view.conclusion?.text}
        tone="success"
        numberOfLines={numberOfLines}
      />
      <CaseSection
        label={caseText.conflictingConclusion}
        text={view.staleConclusion?.text}
        tone="warning"
        numberOfLines={numberOfLines}
      />
    </>
  );
}
