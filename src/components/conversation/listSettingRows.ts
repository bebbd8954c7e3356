import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { getGroupSettings } from '../../services/features/groups/getGroupSettings';
import type { SharedConversationSettings } from '../../services/messaging/conversations/conversationSettings';
import { getNextExpiryDays } from '../../services/messaging/retention/expirySetting';

interface SettingRow {
  readonly title: string;
  readonly value?: string;
  readonly subtitle?: string;
}

const formatSwitch = (isOn: boolean) =>
  isOn ? t('gaps.review.on') : t('gaps.review.off');

/** One entry for each shared setting, so that none is published unreviewed. Null where the setting does not apply. */
const SETTING_ROWS: Record<
  Exclude<keyof SharedConversationSettings, 'pinnedMessageIds'>,
  (session: ScreenSession, conversationId: string) => SettingRow | null
> = {
  expiryDays: (session, conversationId) => ({
    title: t('settings.automaticDeletion'),
    value: t('expiry.option', {
      count: getNextExpiryDays(session, conversationId),
    }),
  }),
  isUrgencyRestricted: ({ conversations, urgency }, conversationId) =>
    conversations.getConversation(conversationId).kind === 'group' &&
    !conversations.isCommunity(conversationId)
      ? {
          title: t('urgency.limitTitle'),
          value: formatSwitch(urgency.isRestricted(conversationId)),
        }
      : null,
  libraryEntries({ conversationSettings }, conversationId) {
    const count =
      conversationSettings.getSettings(conversationId).libraryEntries.length;
    return count > 0
      ? {
          title: t('teachingLibrary.title'),
          value: t('teachingLibrary.caseCount', { count }),
        }
      : null;
  },
  isAnnouncementOnly: (session, conversationId) =>
    session.conversations.getConversation(conversationId).kind === 'group'
      ? {
          title: t('groupSettings.announcementsSwitch'),
          value: formatSwitch(
            getGroupSettings(session, conversationId).isAnnouncementOnly,
          ),
        }
      : null,
  description(session, conversationId) {
    const { description } = getGroupSettings(session, conversationId);
    return description
      ? { title: t('groupSettings.description'), subtitle: description }
      : null;
  },
};

/** The shared settings as a review would publish them, with the user's queued changes applied. */
export const listSettingRows = (
  session: ScreenSession,
  conversationId: string,
): SettingRow[] =>
  Object.values(SETTING_ROWS).flatMap(
    getRow => getRow(session, conversationId) ?? [],
  );
