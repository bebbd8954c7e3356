import type { ScreenCaptureGuard } from '../../src/platform';

export interface MemoryScreenCaptureGuard extends ScreenCaptureGuard {
  /** The number of `blockCapture` calls that have not been released. */
  getBlockCount(): number;
}

export function createMemoryScreenCaptureGuard(): MemoryScreenCaptureGuard {
  const blocks = new Set<symbol>();
  return {
    blockCapture() {
      const block = Symbol();
      blocks.add(block);
      return () => {
        blocks.delete(block);
      };
    },
    getBlockCount: () => blocks.size,
  };
}
