import type { LocalTime } from '../services/time/trackLocalTime';
import { useLiveQuery } from './useLiveQuery';

export function useLocalTime(): LocalTime {
  return useLiveQuery(session => session.getLocalTime(), []);
}
