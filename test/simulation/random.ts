import { hash } from 'node:crypto';

/** A reproducible stream of random values. Streams with different names are independent. */
export function createRandom(streamName: string) {
  let drawCount = 0;

  const getFraction = () =>
    hash('sha256', `${streamName}#${drawCount++}`, 'buffer').readUInt32BE() /
    2 ** 32;
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[getInteger(0, items.length - 1)],
    shuffleItems: <Item>(items: readonly Item[]): Item[] =>
      items
        .map(item => ({ item, sortKey: getFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}

export type Random = ReturnType<typeof createRandom>;
