import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import {
  getCaseOwnerId,
  isCaseOwnerUnconfirmed,
} from '../../services/features/cases/caseOwner';
import type { CaseRef } from '../../services/features/cases/caseStore';

/** "With Bob Osei" */
export function describeCaseOwner(
  session: ScreenSession,
  ref: CaseRef,
): string {
  const ownerId = getCaseOwnerId(session, ref);
  if (!ownerId) {
    return t('tasks.unassigned');
  }
  const status =
    ownerId === session.userId
      ? t('handovers.ownCase')
      : t('handovers.caseOwner', {
          name: session.names.getPersonName(ownerId),
        });
  return isCaseOwnerUnconfirmed(session, ref)
    ? t('gaps.unconfirmedStatus', { status })
    : status;
}
