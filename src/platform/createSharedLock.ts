import type { Unsubscribe } from './system';

/** Returns the function that acquires the lock. `setHeld` is called for the first holder and after the last one. */
export function createSharedLock(
  setHeld: (isHeld: boolean) => void,
): () => Unsubscribe {
  const holders = new Set<symbol>();
  return () => {
    const holder = Symbol();
    if (holders.add(holder).size === 1) {
      setHeld(true);
    }
    return () => {
      if (holders.delete(holder) && holders.size === 0) {
        setHeld(false);
      }
    };
  };
}
