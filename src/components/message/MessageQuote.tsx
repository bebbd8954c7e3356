import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  pressScales,
  radii,
  sizes,
  spacing,
  type ThemeColors,
  useTheme,
} from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { QuoteThumbnail } from './QuoteThumbnail';
import { useQuotePreview } from './useQuotePreview';

const THUMBNAIL_SIZE = 48;
const TEXT_PROPS = {
  variant: 'quote',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface MessageQuoteProps {
  conversationId: string;
  quote: NonNullable<MessageEntry['quote']>;
  isOnAccent: boolean;
  onPress: (messageId: string) => void;
}

function getColorStyles(colors: ThemeColors, isOnAccent: boolean) {
  const prefix = isOnAccent ? 'quoteOutgoing' : 'quoteIncoming';
  return {
    frame: {
      backgroundColor: colors[`${prefix}Background`],
      borderStartColor: colors[`${prefix}Bar`],
    },
    author: { color: colors[`${prefix}Author`] },
    snippet: { color: colors[`${prefix}Snippet`] },
  };
}

export function MessageQuote({
  conversationId,
  quote,
  isOnAccent,
  onPress,
}: MessageQuoteProps) {
  const colorStyles = getColorStyles(useTheme().colors, isOnAccent);
  const preview = useQuotePreview(conversationId, quote);
  if (!preview) {
    return (
      <View style={[styles.frame, colorStyles.frame]}>
        <AppText
          {...TEXT_PROPS}
          style={[styles.annotation, colorStyles.snippet]}
        >
          {t('message.originalUnavailable')}
        </AppText>
      </View>
    );
  }
  const author = preview.isOwnMessage ? t('names.you') : preview.authorName;
  const label = t('message.quoteLabel', { author, snippet: preview.snippet });
  return (
    <PressableScale
      aria-label={[
        label,
        preview.isEditedSince && t('message.editedSince'),
        preview.isOutOfDate && t('gaps.outOfDate'),
      ]
        .filter(Boolean)
        .join('. ')}
      accessibilityHint={t('message.showOriginalHint')}
      onPress={() => onPress(quote.messageId)}
      pressedScale={pressScales.card}
      style={[
        styles.frame,
        colorStyles.frame,
        preview.thumbnail && styles.withThumbnail,
      ]}
    >
      <View style={styles.authorLine}>
        <AppText
          {...TEXT_PROPS}
          weight="700"
          numberOfLines={1}
          style={[styles.author, colorStyles.author]}
        >
          {author}
        </AppText>
        {preview.isEditedSince && (
          <AppText
            {...TEXT_PROPS}
            weight="600"
            style={[styles.annotation, colorStyles.snippet]}
          >
            {t('message.editedSince')}
          </AppText>
        )}
      </View>
      <AppText {...TEXT_PROPS} numberOfLines={3} style={colorStyles.snippet}>
        {preview.snippet}
      </AppText>
      {preview.isOutOfDate && (
        <AppText
          {...TEXT_PROPS}
          weight="600"
          style={[styles.annotation, colorStyles.snippet]}
        >
          {t('gaps.outOfDate')}
        </AppText>
      )}
      {preview.thumbnail && (
        <View style={styles.thumbnail}>
          <QuoteThumbnail {...preview.thumbnail} size={THUMBNAIL_SIZE} />
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: 3,
    marginBottom: 5,
    marginHorizontal: -3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderStartWidth: 3,
    borderRadius: radii.quote,
  },
  withThumbnail: {
    minHeight: THUMBNAIL_SIZE + 6,
    paddingEnd: THUMBNAIL_SIZE + spacing.md,
  },
  thumbnail: { position: 'absolute', top: 3, end: 3 },
  authorLine: { flexDirection: 'row', gap: spacing.sm },
  author: { flex: 1 },
  annotation: { fontStyle: 'italic' },
});
