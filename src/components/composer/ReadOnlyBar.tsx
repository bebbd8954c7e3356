import { listAllMembers } from '@wardline/protocol';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { SendRestriction } from '../../services/messaging/conversations/sendRestriction';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../../ui';

interface ReadOnlyBarProps {
  reason: Exclude<SendRestriction, 'recipient_unconfirmed'>;
  conversationId: string;
}

/** Replaces the composer. A stored draft is kept for when the conversation is writable again. */
export function ReadOnlyBar({ reason, conversationId }: ReadOnlyBarProps) {
  // A direct conversation loses a member only when that account is deleted.
  const directMemberCount = useLiveQuery(
    ({ conversations }) => {
      const chain = conversations.chains.get(conversationId);
      return chain?.kind === 'direct' ? listAllMembers(chain).length : null;
    },
    [conversationId],
  );
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="status" style={styles.bar}>
      <View>
        <Lock size={16} color={colors.textSecondary} />
      </View>
      <AppText
        variant="secondary"
        weight="600"
        tone="secondary"
        style={styles.text}
      >
        {directMemberCount !== null && reason === 'conversation_closed'
          ? t(
              directMemberCount < 2
                ? 'composer.peerDeleted'
                : 'composer.conversationEnded',
            )
          : t(`composer.readOnlyReasons.${reason}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.notice,
    backgroundColor: colors.backgroundGrouped,
  },
  text: { flexShrink: 1, fontSize: 14.5 },
}));
