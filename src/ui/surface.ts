import { createContext, useContext } from 'react';
import { useTheme } from '../theme';

export type Surface = 'base' | 'grouped';

/** The background of the nearest Screen, Card or Sheet. */
export const SurfaceContext = createContext<Surface>('base');

export function useSurfaceColor(surface: Surface): string {
  const { colors } = useTheme();
  return surface === 'base'
    ? colors.backgroundPrimary
    : colors.backgroundGrouped;
}

export function useContrastingSurface(): Surface {
  return useContext(SurfaceContext) === 'base' ? 'grouped' : 'base';
}

/** The fill that distinguishes a field or button from the surface that it is on. */
export function useControlColor(): string {
  return useSurfaceColor(useContrastingSurface());
}
