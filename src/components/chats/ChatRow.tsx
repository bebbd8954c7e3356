import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import {
  AppText,
  CountBadge,
  IconCircle,
  LabelledMark,
  Pressable,
} from '../../ui';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { ChatAvatar } from './ChatAvatar';
import { ChatPreviewLine } from './ChatPreviewLine';
import { getChatRowContent } from './getChatRowContent';

interface ChatRowProps {
  conversationId: string;
  startOfTodayMs: number;
  onPress: (conversationId: string) => void;
  onLongPress: (conversationId: string) => void;
}

export const ChatRow = memo(function ChatRow({
  conversationId,
  startOfTodayMs,
  onPress,
  onLongPress,
}: ChatRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const views = usePayloadViews();
  const {
    title,
    hasNameDetail,
    preview,
    lastActivityAt,
    unreadCount,
    mentionCount,
    isMuted,
    flags,
  } = useLiveQuery(
    session => getChatRowContent(session, views, conversationId),
    [conversationId, views],
  );
  const time = useDateFormatter().formatListTime(
    lastActivityAt,
    startOfTodayMs,
  );
  const isUnread = unreadCount > 0 || flags.markedUnread;

  return (
    <Pressable
      role="button"
      onPress={() => onPress(conversationId)}
      onLongPress={() => onLongPress(conversationId)}
      accessibilityActions={[
        { name: 'openActions', label: t('chatList.actions') },
      ]}
      onAccessibilityAction={() => onLongPress(conversationId)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="chat-row"
    >
      <ChatAvatar conversationId={conversationId} size={54} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="chatTitle"
            weight={isUnread ? '800' : undefined}
            align="left"
            numberOfLines={hasNameDetail ? undefined : 1}
            style={styles.title}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            tone={isUnread && !isMuted ? 'accent' : 'secondary'}
            weight={isUnread ? '600' : undefined}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <ChatPreviewLine preview={preview} isUnread={isUnread} />
          {isMuted && (
            <LabelledMark label={t('chats.muted')}>
              <BellOff size={16} color={colors.iconMuted} />
            </LabelledMark>
          )}
          {flags.pinned && (
            <LabelledMark label={t('chatList.pinned')}>
              <Pin size={16} color={colors.iconMuted} />
            </LabelledMark>
          )}
          {mentionCount > 0 && (
            <LabelledMark
              label={t('chatList.mentionCount', { count: mentionCount })}
            >
              <IconCircle
                icon={AtSign}
                size={22}
                iconSize={14}
                color={colors.textOnAccent}
                backgroundColor={colors.accentStrong}
              />
            </LabelledMark>
          )}
          {isUnread && unreadCount === 0 && (
            <LabelledMark
              label={t('chatList.markedUnread')}
              style={styles.unreadDot}
            />
          )}
          {/* The key stops a recycled row from animating another conversation's count. */}
          {unreadCount > 0 && (
            <LabelledMark
              label={t('chats.unreadCount', { count: unreadCount })}
            >
              <CountBadge
                key={conversationId}
                count={unreadCount}
                isMuted={isMuted}
              />
            </LabelledMark>
          )}
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.chatRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    marginHorizontal: spacing.sm,
    marginBottom: 2,
    paddingHorizontal: 9,
    paddingVertical: spacing.sm,
    borderRadius: 26,
  },
  pressed: { backgroundColor: colors.controlFill },
  lines: { flex: 1, gap: 2 },
  line: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  unreadDot: {
    width: 14,
    height: 14,
    marginHorizontal: spacing.xs,
    borderRadius: 7,
    backgroundColor: colors.accentStrong,
  },
}));
