import { createContext, type ReactNode } from 'react';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the system font scale in `children`, for regions whose growth would push other content off the screen. */
export function CompactTextScope({ children }: { children: ReactNode }) {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
