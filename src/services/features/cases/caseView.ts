import {
  canWriteInConversation,
  getReadOnlyReason,
} from '../../messaging/conversations/sendRestriction';
import type { MessageEntry } from '../../messaging/model/types';
import { canTakeCase, getCaseOwnerId } from './caseOwner';
import type { CaseServices } from './caseServices';
import type { CaseMessage, CaseRef } from './caseStore';
import { isStatusChangeOf } from './statusChanges';

/**
 * `unsent`: the `case` payload is in the outbox. `earlier`: it was posted before this device joined, so its state is
 * unknown.
 */
export type CaseStatus = 'unsent' | 'open' | 'resolved' | 'earlier' | 'deleted';

interface Conclusion extends Pick<MessageEntry, 'senderId' | 'sentAt'> {
  readonly text: string;
}

/** A case as the screens show it, with the user's queued actions applied. */
export interface CaseView extends CaseRef {
  readonly status: CaseStatus;
  /** Null when `status` is `deleted`. */
  readonly title: string | null;
  /** A second opinion without one takes its original case's, on the asker's device. Empty when there is none. */
  readonly patientReference: string;
  readonly authorId: string;
  readonly caseMessage: CaseMessage | null;
  readonly conclusion: Conclusion | null;
  /** Written without knowledge of the latest conclusion or reopening, and therefore not applied. */
  readonly staleConclusion: Conclusion | null;
  readonly replyCount: number;
  readonly lastActivityAt: number;
}

export type CaseAction =
  | 'resolve'
  | 'reopen'
  | 'correct'
  | 'addContent'
  | 'take'
  | 'copySummary'
  | 'exportRecord'
  | 'secondOpinion'
  | 'addToLibrary'
  | 'shareAgain';

function applyQueuedResolution(
  { outbox }: Pick<CaseServices, 'outbox'>,
  { conversationId, caseId }: CaseRef,
  isResolvedInLog: boolean,
): boolean {
  return outbox
    .listItems(conversationId)
    .filter(item => !item.failure)
    .reduce(
      (isResolved, { payload }) =>
        isStatusChangeOf(payload, caseId) && !payload.isStale
          ? payload.kind === 'conclusion'
          : isResolved,
      isResolvedInLog,
    );
}

/** A `case` message from a blocked sender counts as deleted. */
export function getCaseView(
  services: Pick<
    CaseServices,
    'cases' | 'outbox' | 'timelineReader' | 'timelines' | 'userId'
  >,
  { conversationId, caseId }: CaseRef,
): CaseView {
  const { cases, outbox, timelineReader, timelines, userId } = services;
  const ref = { conversationId, caseId };
  const record = cases.getCase(ref);
  const getMessage = (messageId: string) =>
    timelineReader.getMessage({ conversationId, messageId });
  const rootMessage = getMessage(record?.cardMessageIds[0] ?? caseId);
  const caseMessage =
    rootMessage?.content.kind === 'case' ? (rootMessage as CaseMessage) : null;
  const title =
    caseMessage?.content.details.title ?? cases.getClaimedTitle(ref);
  const isResolved = applyQueuedResolution(services, ref, !!record?.isResolved);

  /** Omits a failed correction, because only the bubble shows that colleagues lack it. */
  function findConclusion(messageId?: string | null): Conclusion | null {
    const displayed = messageId ? getMessage(messageId) : undefined;
    const message =
      displayed &&
      outbox.listItemsOfMessage(displayed).some(item => item.failure)
        ? timelines.findMessage(conversationId, displayed.messageId)
        : displayed;
    return message?.content.kind === 'conclusion'
      ? {
          senderId: message.senderId,
          sentAt: message.sentAt,
          text: message.content.text,
        }
      : null;
  }

  function getPatientReference(): string {
    const { details, isSecondOpinion } = caseMessage?.content ?? {};
    const original = isSecondOpinion && cases.findOriginalCase(ref);
    return (
      details?.patientReference ||
      (title && record?.claimedPatientReference) ||
      (original ? getCaseView(services, original).patientReference : '')
    );
  }

  function getStatus(): CaseStatus {
    if (title === null) {
      return 'deleted';
    }
    if (caseMessage && outbox.getItem(caseMessage)) {
      return 'unsent';
    }
    if (isResolved) {
      return 'resolved';
    }
    return caseMessage ? 'open' : 'earlier';
  }

  return {
    ...ref,
    status: getStatus(),
    title,
    patientReference: getPatientReference(),
    authorId: record?.authorId ?? userId,
    caseMessage,
    conclusion: isResolved ? findConclusion(record?.conclusionMessageId) : null,
    staleConclusion: findConclusion(record?.staleConclusionMessageId),
    replyCount: record?.replyCount ?? 0,
    lastActivityAt: record?.lastActivityAt ?? caseMessage?.sentAt ?? 0,
  };
}

type CaseViewDependencies = Pick<
  CaseServices,
  | 'cases'
  | 'composer'
  | 'contacts'
  | 'conversations'
  | 'gaps'
  | 'getPolicy'
  | 'getSessionPhase'
  | 'outbox'
  | 'pinnedKeys'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

/** What this user may do with the case, in menu order. */
export function listCaseActions(
  services: CaseViewDependencies,
  ref: CaseRef,
): CaseAction[] {
  const view = getCaseView(services, ref);
  const { status, caseMessage } = view;
  const canWrite = canWriteInConversation(services, ref.conversationId);
  const canPost = !getReadOnlyReason(
    services.composer.getContentRestriction(ref.conversationId),
  );
  const canManage =
    canPost && services.cases.canManageCase(view, services.userId);
  const canChangeStatus =
    canManage ||
    (canPost &&
      services.cases.canChangeStatus(view, {
        senderId: services.userId,
        isGroupAdmin: false,
      }));
  const canExport =
    services.getPolicy().isExportAllowed &&
    (status !== 'deleted' || view.replyCount > 0);
  const isOwner = getCaseOwnerId(services, ref) === services.userId;
  const isAllowed: Record<CaseAction, boolean> = {
    resolve: canChangeStatus && (status === 'open' || status === 'earlier'),
    reopen: canChangeStatus && status === 'resolved',
    correct:
      !!caseMessage &&
      (view.authorId === services.userId ? canWrite : canPost && isOwner) &&
      !services.outbox.getItem(caseMessage)?.failure,
    addContent: canPost && status !== 'deleted',
    take:
      canWrite &&
      (status === 'open' || status === 'earlier') &&
      !services.conversations.isCommunity(ref.conversationId) &&
      canTakeCase(services, ref),
    copySummary: canExport,
    exportRecord: canExport,
    secondOpinion: !!caseMessage,
    addToLibrary:
      canWrite &&
      !!caseMessage &&
      !!view.conclusion &&
      view.authorId === services.userId &&
      services.conversations.getConversation(ref.conversationId).kind ===
        'group',
    shareAgain:
      canManage &&
      !!caseMessage &&
      status !== 'unsent' &&
      services.conversations.getConversation(ref.conversationId).kind ===
        'group',
  };
  return (Object.keys(isAllowed) as CaseAction[]).filter(
    action => isAllowed[action],
  );
}
