import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, radii } from '../theme';
import { AppText } from './AppText';
import { useFieldFrameStyle } from './useFieldFrameStyle';

interface CodeBoxProps {
  digit: string | undefined;
  isFocused: boolean;
  hasError: boolean;
}

export function CodeBox({ digit, isFocused, hasError }: CodeBoxProps) {
  const frameStyle = useFieldFrameStyle(isFocused, hasError);
  return (
    <View style={[styles.box, frameStyle]}>
      <AppText
        variant="codeDigit"
        hasTabularNumerals
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {digit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.codeBox,
  },
});
