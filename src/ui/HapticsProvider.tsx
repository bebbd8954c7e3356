import { createContext, useContext, type ReactNode } from 'react';
import type { Haptics } from '../platform/system';

const HapticsContext = createContext<Haptics | null>(null);

interface HapticsProviderProps {
  haptics: Haptics;
  children: ReactNode;
}

export function HapticsProvider({ haptics, children }: HapticsProviderProps) {
  return <HapticsContext value={haptics}>{children}</HapticsContext>;
}

export function useHaptics(): Haptics {
  const haptics = useContext(HapticsContext);
  if (!haptics) {
    throw new Error('useHaptics requires a HapticsProvider ancestor');
  }
  return haptics;
}
