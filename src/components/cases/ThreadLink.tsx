import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import type { CaseView } from '../../services/features/cases/caseView';
import { createThemedStyles, pressScales, useTheme } from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { ThreadBadges } from './ThreadBadges';
import { useCaseUnreadCounts } from './useCaseView';
import { useOpenThread } from './useOpenThread';

export function ThreadLink({ view }: { view: CaseView }) {
  const { title, replyCount } = view;
  const { colors } = useTheme();
  const styles = useStyles();
  const openThread = useOpenThread(view);
  const counts = useCaseUnreadCounts(view);
  return (
    <PressableScale
      aria-label={[
        t('cases.openNamedThread', { title: title ?? t('cases.deletedTitle') }),
        t('cases.replyCount', { count: replyCount }),
        counts.unreadCount > 0 &&
          t('cases.unreadReplyCount', { count: counts.unreadCount }),
        counts.mentionCount > 0 &&
          t('chatList.mentionCount', { count: counts.mentionCount }),
      ]
        .filter(Boolean)
        .join(t('lists.separator'))}
      pressedScale={pressScales.card}
      onPress={openThread}
      style={styles.link}
    >
      <AppText variant="buttonSmall" tone="accent" style={styles.label}>
        {replyCount > 0
          ? t('cases.replyCount', { count: replyCount })
          : t('cases.openThread')}
      </AppText>
      <ThreadBadges {...counts} />
      <ChevronRight size={18} color={colors.iconMuted} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  label: { flex: 1 },
}));
