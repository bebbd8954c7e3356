import type { Envelope, PayloadOf } from '@wardline/protocol';
import { getMainTimeline } from '../../messaging/model/refs';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import type {
  EnvelopeRule,
  IncomingContent,
} from '../../messaging/payloads/payloadDefinition';
import { canSenderManageCase } from './casePermissions';
import type { CaseServices } from './caseServices';
import { isBeforePosition, isChangeStale } from './statusChanges';

type AdmissionServices = Pick<
  CaseServices,
  'userId' | 'profiles' | 'contacts' | 'timelines' | 'cases'
>;

/** A `case` payload whose sender may not share that case creates a new case. */
function admitCasePayload(
  services: AdmissionServices,
  origin: AuthorizedOrigin,
  { sharedCase, thread: _thread, ...payload }: PayloadOf<'case'>,
): PayloadOf<'case'> {
  const { cases } = services;
  const { conversationId, messageId, senderId } = origin;
  const fields = sharedCase ?? { caseId: messageId, authorId: senderId };
  const record = cases.getCase({ conversationId, caseId: fields.caseId });
  if (sharedCase && !canSenderManageCase(record ?? sharedCase, origin)) {
    return admitCasePayload(services, origin, payload);
  }
  if (!record) {
    cases.insertCase(origin, fields);
  } else if (record.cardMessageIds.length === 0) {
    // A queued `case` payload can be older than a conclusion or reopening that this device has applied.
    cases.updateCase(record, {
      ...fields,
      ...(record.hasAppliedConclusion && { isResolved: record.isResolved }),
    });
  }
  return { ...payload, sharedCase };
}

/** Creates the case from the claims in `thread`, if this device joined after it was posted. */
function admitThread(
  { contacts, timelines, cases }: AdmissionServices,
  origin: AuthorizedOrigin,
  { caseId, authorId, title }: NonNullable<Envelope['thread']>,
): void {
  const { conversationId, senderId, sentAt } = origin;
  const record = cases.getCase({ conversationId, caseId });
  const claims = {
    authorId,
    claimedTitle: title || null,
    blockedClaimantId: contacts.isBlocked(senderId) ? senderId : undefined,
  };
  if (!record) {
    cases.insertCase(origin, { caseId, ...claims });
    timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
      kind: 'earlier_case',
      caseId,
    });
  } else if (
    record.blockedClaimantId &&
    record.cardMessageIds.length === 0 &&
    !claims.blockedClaimantId
  ) {
    cases.updateCase(record, claims);
  }
}

/** A conclusion whose sender may not resolve its case becomes a plain reply. */
function admitConclusion(
  services: AdmissionServices,
  origin: AuthorizedOrigin,
  payload: PayloadOf<'conclusion'>,
): IncomingContent {
  const { cases } = services;
  const record =
    payload.thread &&
    cases.getCase({ ...origin, caseId: payload.thread.caseId });
  return record && cases.canChangeStatus(record, origin)
    ? {
        ...payload,
        isStale:
          isChangeStale(payload, origin, record.lastChange) ||
          isBeforePosition(origin, record.lastChange?.position) ||
          isBeforePosition(origin, record.ignoredReopeningPosition),
      }
    : { ...payload, kind: 'text' };
}

export const caseEnvelopeRule: EnvelopeRule<AdmissionServices> = {
  admitContent(services, origin, payload) {
    if (payload.kind === 'case') {
      return admitCasePayload(services, origin, payload);
    }
    if (payload.thread) {
      admitThread(services, origin, payload.thread);
    }
    return payload.kind === 'conclusion'
      ? admitConclusion(services, origin, payload)
      : payload;
  },

  // After a gap, devices can differ on `isAnnouncementOnly`, and must still agree on the status.
  isAlwaysShown({ cases }, { conversationId, senderId }, { kind, thread }) {
    const record =
      kind === 'conclusion' &&
      thread &&
      cases.getCase({ conversationId, ...thread });
    return (
      !!record &&
      cases.canChangeStatus(record, { senderId, isGroupAdmin: false })
    );
  },

  completeEnvelope(
    { userId, profiles, cases },
    conversationId,
    { kind, thread },
  ) {
    const profession = profiles.getAccount()?.profile?.profession;
    if (!thread) {
      return kind === 'case' ? { profession } : {};
    }
    const ref = { conversationId, ...thread };
    return {
      profession,
      thread: {
        ...thread,
        authorId: cases.getCase(ref)?.authorId ?? userId,
        title: cases.getCaseTitle(ref) ?? '',
      },
    };
  },
};
