import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getMainTimeline } from '../../services/messaging/model/refs';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, Pressable, useConfirmation } from '../../ui';
import { OutOfDateMark } from '../gaps/OutOfDateMark';
import { useIsStateOutOfDate } from '../gaps/useIsStateOutOfDate';
import { usePinnedPreviews } from './usePinnedPreviews';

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
  const { composer } = useSession();
  const requestConfirmation = useConfirmation();
  const styles = useStyles();
  const [shownMessageId, setShownMessageId] = useState<string>();
  const pinnedMessages = usePinnedPreviews(conversationId);
  const isListOutOfDate = useIsStateOutOfDate(getMainTimeline(conversationId));
  const index = Math.max(
    0,
    pinnedMessages.findIndex(({ messageId }) => messageId === shownMessageId),
  );
  const pinnedMessage = pinnedMessages[index];
  if (!pinnedMessage) {
    return null;
  }
  const { messageId, isAvailable } = pinnedMessage;

  async function confirmUnpinning(): Promise<void> {
    const isConfirmed = await requestConfirmation(
      t('pinnedMessages.unpinConfirmation', { returnObjects: true }),
    );
    if (isConfirmed) {
      saveOrShowError(() =>
        composer.sendAction(conversationId, {
          kind: 'pin',
          messageId,
          isPinned: false,
        }),
      );
    }
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={
        isAvailable
          ? t('corrections.showMessageHint')
          : t('pinnedMessages.unpin')
      }
      onPress={() => {
        if (isAvailable) {
          onShowMessage(messageId);
        } else {
          void confirmUnpinning();
        }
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
        {(isListOutOfDate || pinnedMessage.isOutOfDate) && <OutOfDateMark />}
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
