import { z } from 'zod';
import { countSchema } from './primitives';

/** Inclusive bounds. A list of ranges is ascending and its ranges do not overlap. */
export type SequenceRange = readonly [first: number, last: number];

export const sequenceRangesSchema = z
  .array(z.tuple([countSchema, countSchema]).readonly())
  .refine(
    ranges =>
      ranges.every(
        ([first, last], index) =>
          first <= last && first > (ranges[index - 1]?.[1] ?? -1),
      ),
    'expected ascending ranges that do not overlap',
  );

export function containsSequence(
  ranges: readonly SequenceRange[],
  sequence: number,
): boolean {
  return ranges.some(([first, last]) => first <= sequence && sequence <= last);
}

export function countSequences(ranges: readonly SequenceRange[]): number {
  return ranges.reduce((sum, [first, last]) => sum + last - first + 1, 0);
}

/** Merges overlapping and adjacent ranges. An empty range (`first > last`) adds nothing. */
export function addRange(
  ranges: readonly SequenceRange[],
  [first, last]: SequenceRange,
): readonly SequenceRange[] {
  if (first > last) {
    return ranges;
  }
  const touching = ranges.filter(
    range => range[1] >= first - 1 && range[0] <= last + 1,
  );
  return [
    ...ranges.filter(range => range[1] < first - 1),
    [
      Math.min(first, touching[0]?.[0] ?? first),
      Math.max(last, touching.at(-1)?.[1] ?? last),
    ],
    ...ranges.filter(range => range[0] > last + 1),
  ];
}

export function removeRange(
  ranges: readonly SequenceRange[],
  [first, last]: SequenceRange,
): readonly SequenceRange[] {
  if (first > last) {
    return ranges;
  }
  return ranges
    .flatMap((range): SequenceRange[] => [
      [range[0], Math.min(range[1], first - 1)],
      [Math.max(range[0], last + 1), range[1]],
    ])
    .filter(range => range[0] <= range[1]);
}

/** Joins the oldest ranges until at most `maxCount` remain. The result covers every input sequence. */
export function limitRangeCount(
  ranges: readonly SequenceRange[],
  maxCount: number,
): readonly SequenceRange[] {
  const oldestRange = ranges[0];
  const lastJoinedRange = ranges[ranges.length - maxCount];
  return oldestRange && lastJoinedRange
    ? addRange(ranges, [oldestRange[0], lastJoinedRange[1]])
    : ranges;
}
