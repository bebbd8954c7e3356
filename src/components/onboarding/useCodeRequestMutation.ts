import { useMutation } from '@tanstack/react-query';
import type { RouteOutput, RouteRequest } from '@wardline/protocol';
import { useServices } from '../../hooks/useServices';

export type CodeRequest = RouteRequest<'requestCode'> &
  RouteOutput<'requestCode'> & {
    readonly requestedAt: number;
  };

export function useCodeRequestMutation(
  onSuccess: (request: CodeRequest) => void,
) {
  const { registration, platform } = useServices();
  return useMutation({
    mutationFn: registration.requestCode,
    onSuccess: (output, input) =>
      onSuccess({
        ...input,
        ...output,
        requestedAt: platform.clock.getWallTimeMs(),
      }),
  });
}
