import Siren from 'lucide-react-native/icons/siren';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { t } from '../../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, IconButton, useAnnouncement } from '../../ui';
import { useCanSendUrgent } from './useCanSendUrgent';
import { usePageForecast } from './usePageForecast';

interface UrgentDraftBarProps {
  conversationId: string;
  mentionedUserIds: readonly string[];
  /** Omits the explanation. */
  isCompact?: boolean;
  onCancel: () => void;
}

export function UrgentDraftBar({
  conversationId,
  mentionedUserIds,
  isCompact,
  onCancel,
}: UrgentDraftBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const urgentText = isCompact
    ? t('urgency.urgent')
    : `${t('urgency.urgent')}. ${t('urgency.explanation')}`;
  // An admin may have limited urgent messages since the draft was marked.
  const canSendUrgent = useCanSendUrgent(conversationId);
  const forecast = usePageForecast(conversationId, mentionedUserIds);
  const text = canSendUrgent ? urgentText : t('urgency.restrictedDraft');
  useAnnouncement(text);
  return (
    <View style={styles.bar} testID="urgent-draft-bar">
      <Siren size={18} color={colors.urgentText} />
      <View style={styles.text}>
        <AppText
          variant="subtitle"
          weight="600"
          tone="warning"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {text}
        </AppText>
        {canSendUrgent && (
          <AppText
            role="status"
            variant="caption"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {forecast.join('\n')}
          </AppText>
        )}
      </View>
      <IconButton
        icon={X}
        iconSize={18}
        color={colors.urgentText}
        label={t('urgency.unmarkUrgent')}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 10,
    borderRadius: radii.replyBar,
    backgroundColor: colors.urgentBackground,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
