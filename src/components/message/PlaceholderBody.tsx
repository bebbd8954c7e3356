import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, useTheme } from '../../theme';
import { AppText, type IconComponent } from '../../ui';
import type { BodyProps } from './MessageBody';

interface PlaceholderBodyProps extends BodyProps {
  icon: IconComponent;
  text: string;
}

/** The icon and italics tell it apart from a message in which a colleague typed the same words. */
export function PlaceholderBody({
  icon: Icon,
  text,
  isOnAccent,
  accessibilityProps,
}: PlaceholderBodyProps) {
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
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1, fontStyle: 'italic' },
});
