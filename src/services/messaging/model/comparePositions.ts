import type { LogPosition } from './types';

/** Negative when `left` precedes `right`. */
export function comparePositions(
  left: LogPosition,
  right: LogPosition,
): number {
  return left.generation - right.generation || left.sequence - right.sequence;
}
