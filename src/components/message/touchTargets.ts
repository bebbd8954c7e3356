import type { RefObject } from 'react';

export interface TouchTarget {
  readonly canReply: boolean;
  readonly onSwipeStart: () => void;
  readonly onReply: () => void;
  readonly onLongPress: () => void;
}

/** `current` is null once the row has been unmounted. */
export type TouchTargetRef = RefObject<TouchTarget | null>;

/**
 * Tracks the row that a list's gestures apply to. The row comes from the platform's hit test and not from coordinates,
 * which are stale while the list moves.
 */
export function createTouchTargets() {
  let reportedRef: TouchTargetRef | null = null;
  let pressedRef: TouchTargetRef | null = null;
  let swipeCandidateRef: TouchTargetRef | null = null;
  let swipedRef: TouchTargetRef | null = null;

  const getSwipedTarget = () => swipedRef?.current ?? null;

  return {
    /** Call from a row's handler for the start of a touch. */
    reportRowTouch(targetRef: TouchTargetRef): void {
      reportedRef = targetRef;
    },

    /** Call when the start of any touch has bubbled to the list. Returns its row, or null outside the rows. */
    startTouch(): TouchTarget | null {
      pressedRef = swipeCandidateRef = reportedRef;
      reportedRef = null;
      return pressedRef?.current ?? null;
    },

    startSwipe(): void {
      swipedRef = swipeCandidateRef?.current?.canReply
        ? swipeCandidateRef
        : null;
      getSwipedTarget()?.onSwipeStart();
    },

    /** A fast swipe can activate before its touch is reported, and must not get the previous touch's row. */
    resetSwipe(): void {
      swipeCandidateRef = swipedRef = null;
    },

    getSwipedTarget,
    dispatchReply: () => getSwipedTarget()?.onReply(),
    dispatchLongPress: () => pressedRef?.current?.onLongPress(),
  };
}
