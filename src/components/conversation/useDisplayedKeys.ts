import { useEffect, useState } from 'react';
import { getVisibleHeight, type Viewport } from './listLayout';

/** Rows that pass the screen faster than this have not been read. */
const MIN_VIEW_TIME_MS = 200;
/** A row is displayed when most of it is visible or, for a long message, when it fills much of the list. */
const MIN_ROW_RATIO = 0.7;
const MIN_VIEWPORT_RATIO = 0.4;

/** The keys of the rows that are on screen, and have been for `MIN_VIEW_TIME_MS`. */
export function useDisplayedKeys() {
  const [displayedKeys, setDisplayedKeys] = useState<readonly string[]>([]);
  /** Has an entry for each row on screen. Null once its timer has fired. */
  const [timers] = useState(
    () => new Map<string, ReturnType<typeof setTimeout> | null>(),
  );

  useEffect(
    () => () => {
      timers.forEach(timer => clearTimeout(timer ?? undefined));
      timers.clear();
    },
    [timers],
  );

  function publishKeys(): void {
    setDisplayedKeys(
      [...timers.keys()].filter(key => timers.get(key) === null),
    );
  }

  function updateDisplayedKeys(viewport: Viewport): void {
    const keys = viewport.frames
      .filter(
        frame =>
          getVisibleHeight(frame, viewport) >=
          Math.min(
            MIN_ROW_RATIO * frame.height,
            MIN_VIEWPORT_RATIO * viewport.height,
          ),
      )
      .map(frame => frame.key);
    for (const [key, timer] of timers) {
      if (!keys.includes(key)) {
        timers.delete(key);
        if (timer === null) {
          // An update from a scroll event would restart the render of a page.
          setTimeout(publishKeys, 0);
        } else {
          clearTimeout(timer);
        }
      }
    }
    for (const key of keys.filter(key => !timers.has(key))) {
      const timer = setTimeout(() => {
        timers.set(key, null);
        publishKeys();
      }, MIN_VIEW_TIME_MS);
      timers.set(key, timer);
    }
  }

  return { displayedKeys, updateDisplayedKeys };
}
