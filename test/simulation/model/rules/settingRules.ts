import type { Rules } from './conversationState';

const MAX_PINNED_MESSAGE_COUNT = 5;

export const settingRules: Rules = {
  set_expiry({ settings }, { expiryDays }, { isManager }) {
    if (isManager) {
      settings.expiryDays = expiryDays;
    }
  },

  restrict_urgency({ settings }, { isUrgencyRestricted }, { isManager }) {
    if (isManager) {
      settings.isUrgencyRestricted = isUrgencyRestricted;
    }
  },

  set_description({ settings }, { description }, { isAdmin }) {
    if (isAdmin) {
      settings.description = description;
    }
  },

  restrict_posting({ settings }, { isAnnouncementOnly }, { isAdmin }) {
    if (isAdmin) {
      settings.isAnnouncementOnly = isAnnouncementOnly;
    }
  },

  /** A manager's review is a change of the settings. Any other `shared_state` only repeats them. */
  shared_state({ settings }, payload, { messageId, isManager }) {
    const { isReviewed, replacesMessageId, pinnedMessageIds = [] } = payload;
    const isCorrection =
      !!replacesMessageId && replacesMessageId === settings.reviewId;
    if (isManager && (isReviewed || isCorrection)) {
      Object.assign(settings, payload, {
        reviewId: messageId,
        pinnedMessageIds,
      });
    }
  },

  pin({ settings, findMessage }, { messageId, isPinned }, { isManager }) {
    const messageIds: string[] = settings.pinnedMessageIds;
    if (
      isManager &&
      findMessage(messageId) &&
      messageIds.includes(messageId) !== isPinned
    ) {
      settings.pinnedMessageIds = isPinned
        ? [...messageIds, messageId].slice(-MAX_PINNED_MESSAGE_COUNT)
        : messageIds.filter(id => id !== messageId);
    }
  },
};
