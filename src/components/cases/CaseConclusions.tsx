import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { CaseView } from '../../services/features/cases/caseView';
import { AppText } from '../../ui';
import { CaseSection } from './CaseSection';

interface CaseConclusionsProps {
  view: CaseView;
  numberOfLines?: number;
}

export function CaseConclusions({ view, numberOfLines }: CaseConclusionsProps) {
  const resolverId = view.conclusion?.senderId;
  const resolverName = useLiveQuery(
    ({ names }) => resolverId && names.getPersonName(resolverId),
    [resolverId],
  );
  return (
    <>
      <CaseSection
        label={t('cases.conclusion')}
        text={view.conclusion?.text}
        tone="success"
        numberOfLines={numberOfLines}
      />
      {resolverName ? (
        <AppText variant="caption" tone="secondary">
          {t('cases.resolvedBy', { name: resolverName })}
        </AppText>
      ) : null}
      <CaseSection
        label={t('cases.conflictingConclusion')}
        text={view.staleConclusion?.text}
        tone="warning"
        numberOfLines={numberOfLines}
      />
    </>
  );
}
