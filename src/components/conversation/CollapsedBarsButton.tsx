import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { EDGE_BUTTON_HEIGHT, EdgeButton } from './EdgeButton';
import { usePinnedPreviews } from './usePinnedPreviews';

interface CollapsedBarsButtonProps {
  conversationId: string;
  onPress: () => void;
}

/** Stands for the pinned bar and the unread threads' bar, and takes no height from the list. */
export function CollapsedBarsButton({
  conversationId,
  onPress,
}: CollapsedBarsButtonProps) {
  const hasPinnedMessage = usePinnedPreviews(conversationId).length > 0;
  const replyCount = useLiveQuery(
    ({ unread }) =>
      unread
        .listUnreadTimelines(conversationId)
        .filter(({ caseId }) => caseId !== null)
        .reduce((sum, thread) => sum + unread.getUnreadCount(thread), 0),
    [conversationId],
  );
  const label = [
    hasPinnedMessage && t('pinnedMessages.title'),
    replyCount > 0 && t('cases.unreadThreads'),
    replyCount > 0 && t('cases.unreadReplyCount', { count: replyCount }),
  ]
    .filter(Boolean)
    .join(t('lists.separator'));
  return (
    label !== '' && (
      <EdgeButton
        icon={hasPinnedMessage ? Pin : ClipboardList}
        label={label}
        count={replyCount}
        onPress={onPress}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    marginBottom: -EDGE_BUTTON_HEIGHT,
    zIndex: 1,
  },
});
