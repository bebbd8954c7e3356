import { createContext, type ReactNode, useContext } from 'react';
import { PixelRatio } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Whether text is so large that a row must give it the width of its decoration, or words would break. */
export function useIsTextLarge(): boolean {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    Math.min(PixelRatio.getFontScale(), maxFontScale) > COMPACT_MAX_FONT_SCALE
  );
}

/** Limits the system font scale in `children`, for regions whose growth would push other content off the screen. */
export function CompactTextScope({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
