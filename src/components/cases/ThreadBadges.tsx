import AtSign from 'lucide-react-native/icons/at-sign';
import { useTheme } from '../../theme';
import { CountBadge } from '../../ui';

interface ThreadBadgesProps {
  unreadCount: number;
  mentionCount: number;
}

export function ThreadBadges({ unreadCount, mentionCount }: ThreadBadgesProps) {
  const { colors } = useTheme();
  return (
    <>
      {mentionCount > 0 && (
        <AtSign size={17} strokeWidth={2.5} color={colors.accentText} />
      )}
      <CountBadge count={unreadCount} />
    </>
  );
}
