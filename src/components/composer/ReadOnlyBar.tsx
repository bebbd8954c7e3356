import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { SendRestriction } from '../../services/messaging/conversations/sendRestriction';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../../ui';

interface ReadOnlyBarProps {
  reason: Exclude<SendRestriction, 'recipient_unconfirmed'>;
  /** A direct conversation closes only when the peer's account is deleted. */
  isDirectConversation: boolean;
}

/** Replaces the composer. A stored draft is kept for when the conversation is writable again. */
export function ReadOnlyBar({
  reason,
  isDirectConversation,
}: ReadOnlyBarProps) {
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
        {isDirectConversation && reason === 'conversation_closed'
          ? t('composer.peerDeleted')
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
