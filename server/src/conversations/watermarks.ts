import {
  addRange,
  limitRangeCount,
  removeRange,
  type SequenceRange,
  type Watermark,
} from '@wardline/protocol';
import {
  RECEIPT_KINDS,
  type ReceiptKind,
  type Watermarks,
} from '../database/conversationTables';

export interface StoredWatermarks {
  readonly watermarks: Watermarks;
  readonly frozen_watermarks: Watermarks | null;
}

/** Bounds the size of a signal. Joining ranges only notifies more senders. */
const MAX_CHANGED_RANGE_COUNT = 4;

export function createWatermarks(
  getWatermark: (kind: ReceiptKind) => Watermark,
): Watermarks {
  return { delivered: getWatermark('delivered'), read: getWatermark('read') };
}

export const EMPTY_WATERMARKS = createWatermarks(() => ({
  sequence: 0,
  excludedRanges: [],
}));

export function clampWatermark(
  watermark: Watermark,
  maxSequence: number,
): Watermark {
  const sequence = Math.min(watermark.sequence, maxSequence);
  return {
    sequence,
    excludedRanges: removeRange(watermark.excludedRanges, [
      sequence + 1,
      Infinity,
    ]),
  };
}

/** What other members see. A new device cannot change the state of a sequence that was frozen. */
export function getPublicWatermark(
  stored: StoredWatermarks,
  kind: ReceiptKind,
): Watermark {
  const current = stored.watermarks[kind];
  const frozen = stored.frozen_watermarks?.[kind];
  if (!frozen) {
    return current;
  }
  return {
    sequence: Math.max(current.sequence, frozen.sequence),
    excludedRanges: removeRange(current.excludedRanges, [
      0,
      frozen.sequence,
    ]).reduce(addRange, frozen.excludedRanges),
  };
}

/** Ends a device's receipts: what it has not covered through `lastSequence` is excluded permanently. */
export function freezeWatermarks(
  stored: StoredWatermarks,
  lastSequence: number,
): StoredWatermarks {
  return {
    watermarks: EMPTY_WATERMARKS,
    frozen_watermarks: createWatermarks(kind => {
      const { sequence, excludedRanges } = getPublicWatermark(stored, kind);
      return {
        sequence: lastSequence,
        excludedRanges: addRange(excludedRanges, [sequence + 1, lastSequence]),
      };
    }),
  };
}

/** The sequences whose public state differs, for each kind that has any. */
export function diffWatermarks(
  previousStored: StoredWatermarks,
  nextStored: StoredWatermarks,
): { kind: ReceiptKind; ranges: readonly SequenceRange[] }[] {
  return RECEIPT_KINDS.flatMap(kind => {
    const previous = getPublicWatermark(previousStored, kind);
    const next = getPublicWatermark(nextStored, kind);
    const ranges = [
      ...next.excludedRanges.reduce(removeRange, previous.excludedRanges),
      ...previous.excludedRanges.reduce(removeRange, next.excludedRanges),
    ].reduce(addRange, addRange([], [previous.sequence + 1, next.sequence]));
    return ranges.length > 0
      ? [{ kind, ranges: limitRangeCount(ranges, MAX_CHANGED_RANGE_COUNT) }]
      : [];
  });
}
