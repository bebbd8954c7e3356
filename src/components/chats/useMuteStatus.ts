import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { MUTED_INDEFINITELY } from '../../services/messaging/conversationList/chatList';

/** "Muted until 14:05", or null when the conversation is not muted. */
export function useMuteStatus(conversationId: string): string | null {
  const dateFormatter = useDateFormatter();
  return useLiveQuery(
    ({ chatList, serverClock }) => {
      if (!chatList.isMuted(conversationId)) {
        return null;
      }
      const mutedUntil = chatList.getMutedUntil(conversationId);
      return mutedUntil === MUTED_INDEFINITELY
        ? t('mute.muted')
        : t('mute.mutedUntil', {
            until: dateFormatter.formatUntil(
              mutedUntil,
              serverClock.getEstimateMs(),
            ),
          });
    },
    [conversationId, dateFormatter],
  );
}
