import {
  getLatestRevision,
  isAwaitingAcknowledgement,
  isUrgent,
} from '../../messaging/model/messageContent';
import { getMainTimeline } from '../../messaging/model/refs';
import type { AuthorizedOrigin } from '../../messaging/model/types';
import { findTargetDropReason } from '../../messaging/payloads/actionRules';
import {
  getCancellingAlertHint,
  getSilentAlertHint,
} from '../../messaging/payloads/alertHints';
import type {
  DefinitionsOf,
  EnvelopeRule,
} from '../../messaging/payloads/payloadDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    urgency: {
      readonly kind: 'urgency_restriction_changed';
      readonly actorId: string;
      readonly isUrgencyRestricted: boolean;
    };
  }
  interface DroppedActions {
    urgency: 'acknowledge' | 'withdraw_urgency' | 'restrict_urgency';
  }
  interface DropReasons {
    urgency: 'urgency_withdrawn';
  }
}

declare module '../../messaging/conversations/conversationSettings' {
  interface SharedConversationSettings {
    readonly isUrgencyRestricted: boolean;
  }
}

type UrgencyServices = Pick<
  MessagingServices,
  'conversations' | 'conversationSettings' | 'gaps' | 'timelines'
>;

export function isUrgencyAllowed(
  {
    conversations,
    conversationSettings,
  }: Pick<MessagingServices, 'conversations' | 'conversationSettings'>,
  {
    conversationId,
    isManager,
  }: Pick<AuthorizedOrigin, 'conversationId' | 'isManager'>,
): boolean {
  if (conversations.isCommunity(conversationId)) {
    return false;
  }
  return (
    isManager ||
    !conversationSettings.getSettings(conversationId).isUrgencyRestricted
  );
}

export const urgencyEnvelopeRule: EnvelopeRule<UrgencyServices> = {
  admitContent: (services, { conversationId, isManager }, payload) =>
    payload.isUrgent &&
    !isUrgencyAllowed(services, {
      conversationId,
      // A restriction that is out of date may have been lifted, so it applies to no sender.
      isManager:
        isManager || services.gaps.areSettingsOutOfDate(conversationId),
    })
      ? { ...payload, isUrgent: false }
      : payload,

  // The server pages its recipients, because it does not know `isAnnouncementOnly`.
  isAlwaysShown: (services, { conversationId }, { isUrgent }) =>
    !!isUrgent &&
    isUrgencyAllowed(services, { conversationId, isManager: false }),
};

export const urgencyDefinitions: DefinitionsOf<
  'acknowledge' | 'withdraw_urgency' | 'restrict_urgency',
  UrgencyServices
> = {
  acknowledge: {
    isOverwriting: true,
    isOrderIndependent: true,
    getUserAction: () => 'acknowledge',
    getAlertHint: ({ revision }, target) => ({
      level: 'silent',
      ...(target &&
        getLatestRevision(target) === revision && {
          acknowledgesSequence: target.position?.sequence,
        }),
    }),
    canApply: (message, { senderId }) =>
      isAwaitingAcknowledgement(message, senderId),
    findDropReason: (target, _action, { senderId }) =>
      findTargetDropReason(target, ({ urgency }) => {
        if (urgency?.acknowledgedAt[senderId] !== undefined) {
          return null;
        }
        return urgency?.isWithdrawn ? 'urgency_withdrawn' : 'message_corrected';
      }),
    reduceMessage(message, { revision }, { senderId, sentAt }) {
      const { urgency } = message;
      return urgency && revision === getLatestRevision(message)
        ? {
            ...message,
            urgency: {
              ...urgency,
              acknowledgedAt: { ...urgency.acknowledgedAt, [senderId]: sentAt },
            },
          }
        : message;
    },
  },

  withdraw_urgency: {
    isOverwriting: false,
    isOrderIndependent: true,
    getUserAction: () => 'withdraw_urgency',
    getAlertHint: getCancellingAlertHint,
    canApply: (message, { senderId }) =>
      message.senderId === senderId && isUrgent(message),
    findDropReason: () => null,
    reduceMessage: message =>
      message.urgency
        ? { ...message, urgency: { ...message.urgency, isWithdrawn: true } }
        : message,
  },

  restrict_urgency: {
    isOverwriting: true,
    isOrderIndependent: false,
    isManagerOnly: true,
    getUserAction: () => 'restrict_urgency',
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: () => null,
    findDropReason: (
      { conversationSettings },
      conversationId,
      { isUrgencyRestricted },
    ) =>
      conversationSettings.getSettings(conversationId).isUrgencyRestricted ===
      isUrgencyRestricted
        ? null
        : 'not_allowed',
    applyAction(
      { conversationSettings, timelines },
      { conversationId, senderId, sentAt },
      { isUrgencyRestricted },
    ) {
      conversationSettings.updateSettings(conversationId, {
        isUrgencyRestricted,
      });
      timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
        kind: 'urgency_restriction_changed',
        actorId: senderId,
        isUrgencyRestricted,
      });
    },
  },
};
