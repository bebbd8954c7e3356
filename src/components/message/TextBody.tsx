import { View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../../ui';
import type { BodyProps } from './MessageBody';

export function TextBody({
  text,
  isOnAccent,
  accessibilityProps,
}: BodyProps & { text: string }) {
  return (
    <View {...accessibilityProps}>
      <AppText
        variant="bubble"
        tone={isOnAccent ? 'onAccent' : 'primary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}
