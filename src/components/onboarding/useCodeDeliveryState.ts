import { skipToken, useQuery } from '@tanstack/react-query';
import { hasErrorCode, SECOND_MS, type RouteOutput } from '@wardline/protocol';
import { useServices } from '../../hooks/useServices';

const POLL_INTERVAL_MS = SECOND_MS;

type CodeDeliveryState = RouteOutput<'getCodeRequest'>['state'] | 'unknown';

/**
 * Polls until the gateway has accepted the code or the server has exhausted its retries. `unknown` without a
 * `requestId`.
 */
export function useCodeDeliveryState(
  requestId: string | undefined,
): CodeDeliveryState {
  const { registration } = useServices();
  const { data } = useQuery({
    queryKey: ['codeRequest', requestId],
    queryFn: requestId
      ? () => registration.getCodeRequest({ requestId })
      : skipToken,
    refetchInterval: ({ state }) =>
      (state.data?.state ?? 'pending') === 'pending' &&
      !hasErrorCode(state.error, 'not_found') &&
      POLL_INTERVAL_MS,
  });
  return requestId ? (data?.state ?? 'pending') : 'unknown';
}
