import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../../theme';
import { AppText, IconButton, LabelledMark, PressableScale } from '../../ui';

interface TimelineHeaderProps {
  avatar: ReactNode;
  title: string;
  shouldWrapTitle?: boolean;
  subtitle: string | null;
  onBack: () => void;
  onTitlePress?: () => void;
  /** Buttons at the end. */
  children?: ReactNode;
}

export function TimelineHeader({
  avatar,
  title,
  shouldWrapTitle,
  subtitle,
  onBack,
  onTitlePress,
  children,
}: TimelineHeaderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const heading = (
    <>
      {avatar}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText
            role="heading"
            variant="listTitle"
            weight="700"
            numberOfLines={shouldWrapTitle ? undefined : 1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <LabelledMark label={t('conversation.encrypted')}>
            <Lock size={11} strokeWidth={2.5} color={colors.textSecondary} />
          </LabelledMark>
        </View>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        color={colors.accent}
        label={t('common.back')}
        onPress={onBack}
      />
      {onTitlePress ? (
        <PressableScale
          accessibilityHint={t('conversation.openDetailsHint')}
          onPress={onTitlePress}
          pressedScale={pressScales.card}
          style={styles.heading}
          testID="conversation-heading"
        >
          {heading}
        </PressableScale>
      ) : (
        <View style={styles.heading} testID="conversation-heading">
          {heading}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  header: {
    minHeight: sizes.conversationHeader,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  heading: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  lines: { flex: 1, paddingEnd: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
}));
