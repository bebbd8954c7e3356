import type { StyleProp, TextStyle } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../../ui';

interface WarningNoteProps {
  /** Null renders nothing. */
  text: string | null;
  style?: StyleProp<TextStyle>;
}

/** A line that changes how the message beside it must be read. */
export function WarningNote({ text, style }: WarningNoteProps) {
  return text ? (
    <AppText
      variant="badge"
      weight="600"
      tone="warning"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </AppText>
  ) : null;
}
