import type { ViewToken } from '@shopify/flash-list';
import { useMemo, useState } from 'react';

/** Rows that pass the screen faster than this have not been read. */
const MIN_VIEW_TIME_MS = 200;

/** A row is displayed when most of it is visible or, for a long message, when it fills much of the list. */
const VIEWABILITY_THRESHOLDS = [
  { itemVisiblePercentThreshold: 70 },
  { viewAreaCoveragePercentThreshold: 40 },
];

/** Returns the keys of the rows on screen, and the FlashList prop that tracks them. */
export function useDisplayedKeys() {
  const [keysByThreshold, setKeysByThreshold] = useState<
    Record<number, string[]>
  >({});
  const [viewabilityConfigCallbackPairs] = useState(() =>
    VIEWABILITY_THRESHOLDS.map((threshold, thresholdIndex) => ({
      viewabilityConfig: { ...threshold, minimumViewTime: MIN_VIEW_TIME_MS },
      onViewableItemsChanged: ({
        viewableItems,
      }: {
        viewableItems: ViewToken<unknown>[];
      }) =>
        setKeysByThreshold(keys => ({
          ...keys,
          [thresholdIndex]: viewableItems.map(token => token.key),
        })),
    })),
  );
  const displayedKeys: ReadonlySet<string> = useMemo(
    () => new Set(Object.values(keysByThreshold).flat()),
    [keysByThreshold],
  );
  return { displayedKeys, viewabilityConfigCallbackPairs };
}
