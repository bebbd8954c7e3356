import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { MINUTE_MS, type RouteOutput } from '@wardline/protocol';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';

export const TEAM_STALE_TIME_MS = 5 * MINUTE_MS;

/** `team` is undefined until it has loaded, and for a conversation that cannot be a team. */
export function useTeam(conversationId: string, staleTime = 0) {
  const { teams } = useSession();
  const queryClient = useQueryClient();
  const queryKey = ['team', conversationId];
  const { canBeTeam, isConnected } = useLiveQuery(
    ({ composer, connection, conversations }) => ({
      canBeTeam:
        conversations.getConversation(conversationId).kind === 'group' &&
        !conversations.isCommunity(conversationId) &&
        !composer.getSendRestriction(conversationId),
      isConnected: connection.isConnected(),
    }),
    [conversationId],
  );
  const { data, isFetching } = useQuery({
    queryKey,
    queryFn: () => teams.getTeam(conversationId),
    enabled: canBeTeam && isConnected,
    staleTime,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (submitChange: () => Promise<RouteOutput<'getTeam'>>) =>
      submitChange(),
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: team => queryClient.setQueryData(queryKey, team),
    onError: showErrorToast,
  });
  return {
    canBeTeam,
    team: canBeTeam ? data : undefined,
    isUnavailable: !data && !isFetching,
    isSaving: isPending,
    setTeam: (isTeam: boolean) =>
      mutate(() => teams.setTeam(conversationId, isTeam)),
    setChoice: (isOptedIn: boolean) =>
      mutate(() => teams.setChoice(conversationId, isOptedIn)),
  };
}
