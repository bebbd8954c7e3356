import Forward from 'lucide-react-native/icons/forward';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ForwardOrigin } from '@wardline/protocol';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { isolateName } from '../../text/textDirection';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';

const TEXT_PROPS = {
  variant: 'caption',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

interface ForwardLabelProps {
  origin: ForwardOrigin;
  style?: StyleProp<ViewStyle>;
}

/** The author, group, time and case of a forwarded message. */
export function ForwardLabel({ origin, style }: ForwardLabelProps) {
  const { authorName, groupTitle, writtenAt, caseName } = origin;
  const { colors } = useTheme();
  const { formatDateTime } = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  return (
    <View style={[styles.row, style]} testID="forward-label">
      <View style={styles.icon}>
        <Forward size={14} color={colors.textSecondary} />
      </View>
      <View style={styles.lines}>
        <AppText {...TEXT_PROPS} weight="600">
          {t('forwarding.label', { author: authorName })}
        </AppText>
        <AppText {...TEXT_PROPS} tone="secondary">
          {[
            groupTitle && isolateName(groupTitle),
            formatDateTime(writtenAt, startOfTodayMs),
          ]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        {caseName && (
          <AppText {...TEXT_PROPS} weight="700">
            {formatCaseLabel(caseName)}
          </AppText>
        )}
        {origin.mayBeOutOfDate && (
          <AppText {...TEXT_PROPS} weight="600" tone="warning">
            {t('forwarding.outOfDate')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 1 },
  lines: { flexShrink: 1 },
});
