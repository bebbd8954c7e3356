import fc from 'fast-check';
import {
  addRange,
  containsSequence,
  countSequences,
  limitRangeCount,
  removeRange,
  sequenceRangesSchema,
} from '..';

const MAX_SEQUENCE = 40;
const sequenceArbitrary = fc.nat(MAX_SEQUENCE);
const operationsArbitrary = fc.array(
  fc.tuple(fc.boolean(), sequenceArbitrary, sequenceArbitrary),
);
const listSequences = ranges =>
  [...Array(MAX_SEQUENCE + 1).keys()].filter(sequence =>
    containsSequence(ranges, sequence),
  );

test('ranges behave like a set of sequences', async () => {
  await fc.assert(
    fc.property(operationsArbitrary, operations => {
      const expectedSequences = new Set<number>();
      let ranges = [];
      for (const [isAddition, first, last] of operations) {
        ranges = (isAddition ? addRange : removeRange)(ranges, [first, last]);
        for (let sequence = first; sequence <= last; sequence++) {
          expectedSequences[isAddition ? 'add' : 'delete'](sequence);
        }
      }
      expect(new Set(listSequences(ranges))).toEqual(expectedSequences);
      expect(countSequences(ranges)).toBe(expectedSequences.size);
      expect(sequenceRangesSchema.safeParse(ranges).success).toBe(true);
    }),
    { seed: 1 },
  );
});

test('limiting the range count never uncovers a sequence', async () => {
  await fc.assert(
    fc.property(
      fc.array(sequenceArbitrary),
      fc.integer({ min: 1, max: 5 }),
      (sequences, maxCount) => {
        const ranges = sequences.reduce(
          (result, sequence) => addRange(result, [sequence, sequence]),
          [],
        );
        const limitedRanges = limitRangeCount(ranges, maxCount);
        expect(limitedRanges).toHaveLength(Math.min(maxCount, ranges.length));
        expect(listSequences(limitedRanges)).toEqual(
          expect.arrayContaining(sequences),
        );
      },
    ),
    { seed: 2 },
  );
});
