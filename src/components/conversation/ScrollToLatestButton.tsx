import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { createThemedStyles, pressScales, useTheme } from '../../theme';
import { CountBadge, PressableScale } from '../../ui';

interface ScrollToLatestButtonProps {
  timeline: TimelineRef;
  onPress: () => void;
}

export function ScrollToLatestButton({
  timeline,
  onPress,
}: ScrollToLatestButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const unreadCount = useLiveQuery(
    ({ unread }) => unread.getUnreadCount(timeline),
    [timeline],
  );
  return (
    <PressableScale
      aria-label={
        unreadCount > 0
          ? t('conversation.scrollToLatestUnread', { count: unreadCount })
          : t('conversation.scrollToLatest')
      }
      onPress={onPress}
      pressedScale={pressScales.headerIcon}
      style={styles.button}
    >
      <ChevronDown size={24} color={colors.textPrimary} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    button: {
      position: 'absolute',
      end: spacing.md,
      bottom: spacing.md,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.translucentBorder,
      backgroundColor: colors.backgroundElevated,
      boxShadow: shadows.toast,
    },
    badge: { position: 'absolute', top: -14 },
  }),
);
