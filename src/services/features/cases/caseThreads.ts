import type { ThreadDirectory } from '../../messaging/timeline/threadDirectory';
import type { CaseName } from './caseName';
import type { Cases } from './cases';
import type { CaseRef } from './caseStore';

/** Each case is a thread, which its `case` messages start. */
export function createThreadDirectory(
  cases: Cases,
  getThreadLabel: (ref: CaseRef) => CaseName,
): ThreadDirectory {
  const hasReplies = (ref: CaseRef) => !!cases.getCase(ref)?.replyCount;
  return {
    hasReplies,
    getThreadLabel,
    listThreads: cases.listCases,
    findRoot: cases.findCaseMessage,
    canCorrectRoot: cases.canCorrectCase,
    isThreadOpen: cases.isCaseOpen,
    onThreadClosed: cases.onCaseClosed,
    getAuthorId: ref => cases.getCase(ref)?.authorId,
    hasThread: ref => !!cases.getCase(ref),
    listRootMessageIds: ref => cases.getCase(ref)?.cardMessageIds ?? [],
    findRootNotice({ conversationId, notice }) {
      if (notice.kind !== 'earlier_case') {
        return null;
      }
      const ref = { conversationId, caseId: notice.caseId };
      return { isVisible: hasReplies(ref) && !cases.isClaimantBlocked(ref) };
    },
  };
}
