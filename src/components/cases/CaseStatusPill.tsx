import { t } from '../../i18n';
import type { CaseStatus } from '../../services/features/cases/caseView';
import type { StatusTone } from '../../theme';
import { StatusPill } from '../../ui';

const STATUS_TONES: Record<CaseStatus, StatusTone> = {
  unsent: 'warning',
  open: 'accent',
  resolved: 'success',
  earlier: 'neutral',
  deleted: 'neutral',
};

export function CaseStatusPill({ status }: { status: CaseStatus }) {
  return (
    <StatusPill
      label={t(`cases.statuses.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
