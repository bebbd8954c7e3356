import { useLayoutEffect } from 'react';
import { useServices } from './useServices';

/** Blocks screenshots and screen recording while `isActive`. Several callers may overlap. */
export function useScreenCaptureBlock(isActive: boolean): void {
  const { screenCaptureGuard } = useServices().platform;
  useLayoutEffect(
    () => (isActive ? screenCaptureGuard.blockCapture() : undefined),
    [isActive, screenCaptureGuard],
  );
}
