import type { CaseDetails } from '@wardline/protocol';
import {
  getEnvelopeAlertHint,
  getSilentAlertHint,
} from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import {
  PHOTO_MEDIA_TYPE,
  type PhotoServices,
  type StoredPhotos,
} from '../photos/photoDefinitions';
import {
  completeCasePayload,
  type SharedCaseServices,
} from './completeCasePayload';
import type { CaseRef } from './caseStore';

declare module '../../messaging/model/types' {
  interface ContentTypes {
    case: {
      readonly kind: 'case';
      readonly caseId: string;
      readonly details: CaseDetails;
      readonly photos: StoredPhotos;
      readonly isSecondOpinion?: boolean;
    };
    conclusion: {
      readonly kind: 'conclusion';
      readonly text: string;
      /** A stale conclusion has not resolved its case. */
      readonly isStale?: boolean;
    };
  }
  interface SummaryTypes {
    case: ContentTypes['case'];
    conclusion: ContentTypes['conclusion'];
  }
  interface NoticeTypes {
    cases: Readonly<
      | {
          kind: 'case_reopened' | 'stale_reopening' | 'own_stale_conclusion';
          actorId: string;
        }
      // Represents the `case` message of a case that was posted before this device joined.
      | { kind: 'earlier_case'; caseId: string }
    >;
  }
  interface DroppedActions {
    cases: 'reopen_case';
  }
}

type DefinitionServices = {
  readonly tasks: { countOpenTasks(ref: CaseRef): number };
} & PhotoServices &
  SharedCaseServices;

function addSyncedSequence<Draft>(
  { conversations }: DefinitionServices,
  conversationId: string,
  draft: Draft,
) {
  return {
    ...draft,
    syncedSequence: conversations.getCursorSequence(conversationId),
  };
}

export const caseDefinitions: DefinitionsOf<
  'case' | 'conclusion' | 'reopen_case',
  DefinitionServices
> = {
  case: {
    createContent: (
      { kind, details, photos, isSecondOpinion, sharedCase },
      messageId,
    ) => ({
      kind,
      caseId: sharedCase?.caseId ?? messageId,
      details,
      photos,
      ...(isSecondOpinion && { isSecondOpinion }),
    }),
    getPrimaryText: content => content.details.title,
    getSearchText: ({ details: { title, tags, ...fields } }) =>
      [title, ...Object.values(fields), ...tags].filter(Boolean).join(' · '),
    summarizeContent: message => message.content,
    attachments: { field: 'photos', mediaType: PHOTO_MEDIA_TYPE },
    correctableField: null,
    correctableDetails: 'details',
    // A referral copies a case, after a review of its identifiers.
    getForwardContent: null,
    // Without the `case` message, an unread reply names no patient.
    retention: 'thread_context',
    restatedBy: 'text',
    getAlertHint: getEnvelopeAlertHint,
    // It names the patient of its open tasks.
    isInUse: ({ tasks }, { conversationId, content: { caseId } }) =>
      tasks.countOpenTasks({ conversationId, caseId }) > 0,
    getThreadId: content => content.caseId,

    completeDraft: completeCasePayload,

    /** A shared `case` payload keeps the original's thread. */
    getResendContent({ cases }, { conversationId, content }) {
      const { kind, caseId, details, isSecondOpinion } = content;
      const record = cases.getCase({ conversationId, caseId });
      return record
        ? {
            kind,
            details,
            isSecondOpinion,
            sharedCase: {
              caseId,
              authorId: record.authorId,
              isResolved: record.isResolved,
            },
          }
        : null;
    },
  },

  conclusion: {
    createContent: ({ kind, text, isStale }) => ({
      kind,
      text,
      ...(isStale && { isStale }),
    }),
    getPrimaryText: content => content.text,
    getSearchText: content => content.text,
    summarizeContent: message => message.content,
    attachments: null,
    correctableField: 'text',
    // Without the conclusion, an unread order that it withdraws looks current.
    retention: 'thread_context',
    restatedBy: 'text',
    getAlertHint: getEnvelopeAlertHint,
    getForwardContent: ({ text }) => ({ kind: 'text', text }),
    completeDraft: addSyncedSequence,

    /** A copy must not undo a reopening or replace a later conclusion. */
    getResendContent(
      { cases },
      { conversationId, caseId, messageId, content },
    ) {
      const record = caseId ? cases.getCase({ conversationId, caseId }) : null;
      return content.isStale || record?.conclusionMessageId === messageId
        ? content
        : { kind: 'text', text: content.text };
    },
  },

  reopen_case: {
    isOverwriting: false,
    isOrderIndependent: false,
    isManagerOnly: false,
    getUserAction: () => 'reopen_case',
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: action => action.caseId,
    completeDraft(services, conversationId, draft) {
      const { cases, userId } = services;
      const record = cases.getCase({ conversationId, caseId: draft.caseId });
      return {
        ...addSyncedSequence(services, conversationId, draft),
        ...(record &&
          !cases.canManageCase(record, userId) && { isByMember: true }),
      };
    },
    applyAction: ({ cases }, origin, action) =>
      cases.applyReopening(origin, action),

    /** A stale reopening has its own notice, which every member sees. */
    findDropReason(
      { userId, cases, conversations },
      conversationId,
      { caseId },
    ) {
      const record = cases.getCase({ conversationId, caseId });
      const isGroupAdmin = conversations.isGroupAdmin(conversationId, userId);
      return !record?.isResolved ||
        cases.canChangeStatus(record, { senderId: userId, isGroupAdmin })
        ? null
        : 'not_allowed';
    },
  },
};
