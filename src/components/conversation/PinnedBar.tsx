import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { listPinnedMessages } from '../../services/features/pinnedMessages/pinnedMessages';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, Pressable } from '../../ui';
import { prependWriteTime } from '../message/writeTime';
import {
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';

const TEXT_PROPS = {
  align: 'left',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface PinnedBarProps {
  conversationId: string;
  onShowMessage: (messageId: string) => void;
}

/** A press jumps to the pinned message, and then the bar shows the next one. */
export function PinnedBar({ conversationId, onShowMessage }: PinnedBarProps) {
  const { colors } = useTheme();
  const views = usePayloadViews();
  const styles = useStyles();
  const [shownMessageId, setShownMessageId] = useState<string>();
  const pinnedMessages = useLiveQuery(
    session =>
      listPinnedMessages(session, conversationId).map(message => ({
        messageId: message.messageId,
        preview: prependWriteTime(
          message,
          prependContentPatient(
            views,
            message,
            getMessagePreview(views, message),
          ),
        ),
        labels: [
          message.edit && t('corrections.edited'),
          message.sharedBy &&
            t('pinnedMessages.sharedBy', {
              name: session.names.getPersonName(message.sharedBy),
            }),
        ].filter(Boolean),
      })),
    [conversationId, views],
  );
  const index = Math.max(
    0,
    pinnedMessages.findIndex(({ messageId }) => messageId === shownMessageId),
  );
  const pinnedMessage = pinnedMessages[index];
  if (!pinnedMessage) {
    return null;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={t('corrections.showMessageHint')}
      onPress={() => {
        onShowMessage(pinnedMessage.messageId);
        setShownMessageId(pinnedMessages[index + 1]?.messageId);
      }}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
      testID="pinned-bar"
    >
      <Pin size={18} color={colors.accent} />
      <View style={styles.lines}>
        <AppText {...TEXT_PROPS} variant="badge" tone="accent">
          {[
            pinnedMessages.length > 1
              ? t('pinnedMessages.titleWithPosition', {
                  position: index + 1,
                  total: pinnedMessages.length,
                })
              : t('pinnedMessages.title'),
            ...pinnedMessage.labels,
          ].join(' · ')}
        </AppText>
        <AppText {...TEXT_PROPS} variant="secondary">
          {pinnedMessage.preview}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  pressed: { backgroundColor: colors.controlFill },
  lines: { flex: 1 },
}));
