import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { QuoteRef } from '../../services/messaging/sending/composer';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, IconButton, ScaleInView, useAnnouncement } from '../../ui';
import { QuoteThumbnail } from '../message/QuoteThumbnail';
import { useQuotePreview } from '../message/useQuotePreview';
import { formatPreviewLine } from '../payloads/messagePreview';

const TEXT_PROPS = {
  variant: 'subtitle',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface ReplyBarProps {
  conversationId: string;
  quote: QuoteRef;
  onCancel: () => void;
}

function getTitle(preview: ReturnType<typeof useQuotePreview>): string {
  if (!preview) {
    return t('message.originalUnavailable');
  }
  return preview.isOwnMessage
    ? t('composer.replyingToSelf')
    : t('composer.replyingTo', { name: preview.authorName });
}

export function ReplyBar({ conversationId, quote, onCancel }: ReplyBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const preview = useQuotePreview(conversationId, quote);
  const title = getTitle(preview);
  useAnnouncement(title);
  return (
    <ScaleInView initialScale={0.94} style={styles.bar} testID="reply-bar">
      <View style={styles.accent} />
      <View style={styles.lines}>
        <AppText
          {...TEXT_PROPS}
          weight="700"
          tone={preview ? 'accent' : 'secondary'}
        >
          {title}
        </AppText>
        {preview && (
          <AppText {...TEXT_PROPS} tone="secondary">
            {formatPreviewLine(preview.snippet)}
          </AppText>
        )}
        {preview?.isEditedSince && (
          <AppText {...TEXT_PROPS} weight="600" tone="warning">
            {t('message.editedSince')}
          </AppText>
        )}
      </View>
      {preview?.thumbnail && (
        <QuoteThumbnail {...preview.thumbnail} size={38} />
      )}
      <IconButton
        icon={X}
        iconSize={18}
        color={colors.textSecondary}
        label={t('composer.cancelReply')}
        onPress={onCancel}
      />
    </ScaleInView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
    paddingStart: 10,
    borderRadius: radii.replyBar,
    backgroundColor: colors.backgroundGrouped,
  },
  accent: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  lines: { flex: 1, paddingVertical: 7 },
}));
