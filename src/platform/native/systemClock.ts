import type { Clock } from '../system';

// React Native provides this global but does not declare it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),

  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },

  // React Native's setImmediate queues a microtask, which would not let input or rendering run.
  yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),
};
