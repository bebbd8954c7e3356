import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { isMarkedHelpful } from '../../services/features/communities/helpfulMarks';
import { groupReactions } from '../../services/features/reactions/reactions';
import type { MessageEntry } from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../../theme';
import { AppText, PressableScale, StatusPill } from '../../ui';
import type { MessageHandlers } from './messageHandlers';

const TEXT_PROPS = {
  variant: 'caption',
  tone: 'secondary',
  weight: '600',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface MessageAnnotationsProps {
  message: MessageEntry;
  handlers: MessageHandlers;
}

export function hasAnnotations({
  edit,
  helpfulMarks,
  reactions,
  sharedBy,
}: MessageEntry): boolean {
  return !!(edit || helpfulMarks || reactions || sharedBy);
}

/** Under a bubble: who shared it, the helpful mark, "Edited" and the reactions. */
export function MessageAnnotations({
  message,
  handlers,
}: MessageAnnotationsProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isHelpful, reactions, sharerName } = useLiveQuery(
    session => ({
      isHelpful: isMarkedHelpful(session, message),
      reactions: groupReactions(session, message).map(({ emoji, userIds }) => ({
        emoji,
        count: userIds.length,
        isOwn: userIds.includes(session.userId),
      })),
      sharerName:
        message.sharedBy && session.names.getPersonName(message.sharedBy),
    }),
    [message],
  );
  return (
    <View style={styles.line}>
      {sharerName ? (
        <AppText {...TEXT_PROPS} style={styles.sharer}>
          {t('pinnedMessages.sharedBy', { name: sharerName })}
        </AppText>
      ) : null}
      {isHelpful && (
        <StatusPill
          tone="accent"
          icon={Lightbulb}
          label={t('communities.helpful')}
          style={styles.helpfulMark}
        />
      )}
      {message.edit && (
        <PressableScale
          accessibilityHint={t('corrections.historyHint')}
          pressedScale={pressScales.chip}
          onPress={() => handlers.openSheet('revisions', message)}
          style={styles.target}
        >
          <View style={styles.pill}>
            <Pencil size={12} color={colors.textSecondary} />
            <AppText {...TEXT_PROPS}>{t('corrections.edited')}</AppText>
          </View>
        </PressableScale>
      )}
      {reactions.length > 0 && (
        <PressableScale
          accessibilityHint={t('reactions.listHint')}
          pressedScale={pressScales.chip}
          onPress={() => handlers.openSheet('reactions', message)}
          style={styles.target}
          testID="message-reactions"
        >
          {reactions.map(({ emoji, count, isOwn }) => (
            <View key={emoji} style={[styles.pill, isOwn && styles.ownPill]}>
              <AppText
                {...TEXT_PROPS}
                tone="primary"
              >{`${emoji} ${count}`}</AppText>
            </View>
          ))}
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  line: {
    zIndex: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  sharer: { flexShrink: 1, paddingTop: 3, paddingHorizontal: spacing.xs },
  helpfulMark: { marginTop: 3 },
  // The padding makes a 44 dp target, and the margins keep it from adding height.
  target: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: 6,
    paddingBottom: 12,
    marginTop: -3,
    marginBottom: -12,
  },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.separator,
  },
  ownPill: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
