import { useMutation } from '@tanstack/react-query';
import type { RouteRequest } from '@wardline/protocol';
import { useServices } from './useServices';

export type CodeRequest = RouteRequest<'requestCode'> & {
  readonly requestedAt: number;
};

export function useCodeRequestMutation(
  onSuccess: (request: CodeRequest) => void,
) {
  const { registration, platform } = useServices();
  return useMutation({
    mutationFn: registration.requestCode,
    onSuccess: (_output, input) =>
      onSuccess({ ...input, requestedAt: platform.clock.getWallTimeMs() }),
  });
}
