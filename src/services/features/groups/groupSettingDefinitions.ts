import { getMainTimeline } from '../../messaging/model/refs';
import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    groupSettings: {
      readonly kind:
        'description_changed' | 'posting_restricted' | 'posting_allowed';
      readonly actorId: string;
    };
  }
  interface DroppedActions {
    groupSettings: 'set_description' | 'restrict_posting';
  }
}

declare module '../../messaging/conversations/conversationSettings' {
  interface SharedConversationSettings {
    readonly description: string;
  }
}

const SETTING_RULES = {
  isOverwriting: true,
  isOrderIndependent: false,
  isManagerOnly: true,
  getAlertHint: getSilentAlertHint,
  getSubjectMessageId: () => null,
} as const;

/** Both members of a direct conversation are managers, so each action also requires `isGroupAdmin`. */
export const groupSettingDefinitions: DefinitionsOf<
  'set_description' | 'restrict_posting',
  Pick<MessagingServices, 'conversationSettings' | 'timelines'>
> = {
  set_description: {
    ...SETTING_RULES,
    getUserAction: () => 'set_description',
    findDropReason: ({ conversationSettings }, conversationId, action) =>
      conversationSettings.getSettings(conversationId).description ===
      action.description
        ? null
        : 'not_allowed',
    applyAction(
      { conversationSettings, timelines },
      { conversationId, senderId, sentAt, isGroupAdmin },
      { description },
    ) {
      if (isGroupAdmin) {
        conversationSettings.updateSettings(conversationId, { description });
        timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
          kind: 'description_changed',
          actorId: senderId,
        });
      }
    },
  },

  restrict_posting: {
    ...SETTING_RULES,
    getUserAction: () => 'restrict_posting',
    findDropReason: ({ conversationSettings }, conversationId, action) =>
      conversationSettings.getSettings(conversationId).isAnnouncementOnly ===
      action.isAnnouncementOnly
        ? null
        : 'not_allowed',
    applyAction(
      { conversationSettings, timelines },
      { conversationId, senderId, sentAt, isGroupAdmin },
      { isAnnouncementOnly },
    ) {
      if (isGroupAdmin) {
        conversationSettings.updateSettings(conversationId, {
          isAnnouncementOnly,
        });
        timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
          kind: isAnnouncementOnly ? 'posting_restricted' : 'posting_allowed',
          actorId: senderId,
        });
      }
    },
  },
};
