import { useAppSelector } from './useAppSelector';

/** Whether the number has moved to another device, so that the server rejects every request of this one. */
export function useIsReadOnly(): boolean {
  return useAppSelector(state => state.session.phase === 'replaced');
}
