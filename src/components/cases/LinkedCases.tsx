import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { showTimeline } from '../../navigation/routes/showConversation';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { getLinkedCases } from '../../services/features/cases/referrals';
import { Chip, ChipRow } from '../../ui';

/** Above a thread, on the asker's device: its original case and its second opinions. */
export function LinkedCases({ conversationId, caseId }: CaseRef) {
  const navigation = useMainNavigation();
  const links = useLiveQuery(
    session => {
      const { original, referrals } = getLinkedCases(session, {
        conversationId,
        caseId,
      });
      return [...(original ? [original] : []), ...referrals].map(view => ({
        ref: { conversationId: view.conversationId, caseId: view.caseId },
        isOriginal: view === original,
        chatTitle: session.names.getConversationTitle(view.conversationId),
        unreadCount: session.unread.getUnreadCount(view),
      }));
    },
    [caseId, conversationId],
  );
  return (
    links.length > 0 && (
      <ChipRow label={t('secondOpinion.linkedCases')} role="group">
        {links.map(({ ref, isOriginal, chatTitle, unreadCount }) => (
          <View key={ref.caseId} style={styles.chip}>
            <Chip
              icon={isOriginal ? ClipboardList : MessageSquareShare}
              label={t(
                isOriginal
                  ? 'secondOpinion.originalLink'
                  : 'secondOpinion.referralLink',
                { chatTitle },
              )}
              count={unreadCount}
              onPress={() => showTimeline(navigation, ref)}
            />
          </View>
        ))}
      </ChipRow>
    )
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 320 } });
