import type { LocalTime } from '../services/infrastructure/time/trackLocalTime';
import { useLiveQuery } from './useLiveQuery';

export function useLocalTime(): LocalTime {
  return useLiveQuery(session => session.getLocalTime(), []);
}
