import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';

/** "1:05" */
export function formatPlayTime(timeMs: number): string {
  const seconds = Math.floor((timeMs % MINUTE_MS) / SECOND_MS);
  return `${Math.floor(timeMs / MINUTE_MS)}:${`${seconds}`.padStart(2, '0')}`;
}
