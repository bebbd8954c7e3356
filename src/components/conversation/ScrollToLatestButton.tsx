import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { EdgeButton } from './EdgeButton';

interface ScrollToLatestButtonProps {
  timeline: TimelineRef;
  onPress: () => void;
}

export function ScrollToLatestButton({
  timeline,
  onPress,
}: ScrollToLatestButtonProps) {
  const unreadCount = useLiveQuery(
    ({ unread }) => unread.getUnreadCount(timeline),
    [timeline],
  );
  return (
    <EdgeButton
      icon={ChevronDown}
      label={
        unreadCount > 0
          ? t('conversation.scrollToLatestUnread', { count: unreadCount })
          : t('conversation.scrollToLatest')
      }
      count={unreadCount}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: 0, bottom: spacing.xs },
});
