import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { sizes, spacing, useTheme } from '../../theme';
import { AppText, Pressable } from '../../ui';
import { MessageCaseLabel } from '../caseLabels/MessageCaseLabel';
import { SilenceButton } from './SilenceButton';
import { useUrgentTitle } from './useUrgentTitle';

interface UrgentBarProps {
  /** The newest of `messageCount` unacknowledged messages. */
  message: MessageEntry;
  messageCount: number;
  isOutsideCase: boolean;
  onPress: () => void;
}

/** Links to a conversation's urgent messages. In its timeline, each has its text and its Acknowledge button. */
export function UrgentBar({
  message,
  messageCount,
  isOutsideCase,
  onPress,
}: UrgentBarProps) {
  const { text: color, tint } = useTheme().tones.warning;
  const title = useUrgentTitle(message, isOutsideCase);
  return (
    <View
      role="alert"
      style={[styles.bar, { backgroundColor: tint }]}
      testID="urgent-bar"
    >
      <Pressable
        role="button"
        accessibilityHint={t('corrections.showMessageHint')}
        onPress={onPress}
        style={({ pressed }) => [
          styles.link,
          pressed && { backgroundColor: tint },
        ]}
      >
        <Siren size={18} strokeWidth={2.4} color={color} />
        <View style={styles.lines}>
          <AppText
            variant="secondary"
            weight="700"
            tone="warning"
            align="left"
            numberOfLines={2}
          >
            {messageCount > 1
              ? t('urgency.bannerCount', { count: messageCount })
              : title}
          </AppText>
          {messageCount === 1 && isOutsideCase && (
            <MessageCaseLabel
              messageRef={message}
              variant="subtitle"
              numberOfLines={1}
            />
          )}
        </View>
        <ChevronRight size={18} color={color} />
      </Pressable>
      <SilenceButton message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.listMargin,
    paddingEnd: spacing.md,
  },
  lines: { flex: 1, paddingVertical: spacing.xs },
});
