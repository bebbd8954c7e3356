import { useLiveQuery } from '../../hooks/useLiveQuery';
import {
  type CaseName,
  getCaseName,
} from '../../services/features/cases/caseName';
import type { CaseRef } from '../../services/features/cases/caseStore';
import {
  type CaseView,
  getCaseView,
} from '../../services/features/cases/caseView';

export function useCaseView({ conversationId, caseId }: CaseRef): CaseView {
  return useLiveQuery(
    session => getCaseView(session, { conversationId, caseId }),
    [caseId, conversationId],
  );
}

export function useCaseName({ conversationId, caseId }: CaseRef): CaseName {
  return useLiveQuery(
    session => getCaseName(session, { conversationId, caseId }),
    [caseId, conversationId],
  );
}

export function useCaseUnreadCounts({ conversationId, caseId }: CaseRef) {
  return useLiveQuery(
    ({ unread }) => ({
      unreadCount: unread.getUnreadCount({ conversationId, caseId }),
      mentionCount: unread.getMentionCount({ conversationId, caseId }),
    }),
    [caseId, conversationId],
  );
}
