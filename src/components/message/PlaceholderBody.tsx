import Ban from 'lucide-react-native/icons/ban';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, useTheme } from '../../theme';
import { AppText } from '../../ui';
import type { BodyProps } from '../payloads/payloadView';
import { describePlaceholder } from './messageTexts';

const ICONS = {
  deleted: Ban,
  undecryptable: ShieldAlert,
  unsupported: CircleArrowUp,
};

/** The icon and italics distinguish it from a message in which a colleague typed the same words. */
export function PlaceholderBody({
  message: { content },
  isOnAccent,
  accessibilityProps,
}: BodyProps<keyof typeof ICONS>) {
  const Icon = ICONS[content.kind];
  const { colors } = useTheme();
  const color = isOnAccent ? colors.bubbleOutgoingText : colors.textSecondary;
  return (
    <View {...accessibilityProps} style={styles.body}>
      <View>
        <Icon size={16} color={color} />
      </View>
      <AppText
        variant="secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.text, { color }]}
      >
        {describePlaceholder(content)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, fontStyle: 'italic' },
});
