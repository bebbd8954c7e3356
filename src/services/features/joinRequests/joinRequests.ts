import {
  DAY_MS,
  type OwnJoinRequest,
  type RouteOutput,
  SECOND_MS,
} from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { compareByName } from '../../account/contacts/contactSearch';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { LogServices } from '../../messaging/log/logServices';
import {
  type AdmissionServices,
  admitRequesters,
  type ApprovalOutcome,
} from './admitRequesters';
import {
  type AssessedJoinRequest,
  assessJoinRequest,
  type AssessmentServices,
} from './assessJoinRequest';

type JoinRequestsDependencies = AdmissionServices &
  AssessmentServices &
  Pick<
    LogServices,
    'changeTracker' | 'logSync' | 'scheduler' | 'serverClock' | 'socket'
  >;

/** The server's list is kept only in memory, so that no stranger's profile is stored. */
export function createJoinRequests(services: JoinRequestsDependencies) {
  const { api, groupCodes, logSync, scheduler, serverClock, socket } = services;
  const list =
    services.changeTracker.createSignal<RouteOutput<'listJoinRequests'> | null>(
      null,
    );
  let cancelPlacementTimer: CancelTimer | null = null;

  const refreshRequests = createRetryingTask(services, async () => {
    const response = await api.callRoute('listJoinRequests', {});
    response.requests.sort(compareByName);
    list.set(response);
    cancelPlacementTimer?.();
    if (response.nextPlacementEndsAt !== null) {
      const delayMs =
        response.nextPlacementEndsAt - serverClock.getEstimateMs();
      cancelPlacementTimer = scheduler.startTimer(
        refreshRequests,
        Math.min(DAY_MS, Math.max(SECOND_MS, delayMs)),
      );
    }
  });
  socket.onFrame(['ready', 'join_requests_changed'], refreshRequests);

  return {
    refreshRequests,
    isLoaded: () => list.get() !== null,
    listOwnRequests: () => list.get()?.ownRequests ?? [],
    listEndedPlacements: () => list.get()?.endedPlacements ?? [],

    /** The requests on which this user can decide, in name order: all, or those that include `conversationId`. */
    listRequests: (conversationId?: string): AssessedJoinRequest[] =>
      (list.get()?.requests ?? [])
        .flatMap(request => assessJoinRequest(services, request) ?? [])
        .filter(
          request =>
            !conversationId || request.conversationIds.includes(conversationId),
        ),

    /**
     * `requests` are the ones that the user saw. One whose status is `invalid`, or differs once the groups' logs are
     * complete, is skipped.
     */
    async approveRequests(
      requests: readonly AssessedJoinRequest[],
    ): Promise<ApprovalOutcome> {
      await socket.waitUntilConnected();
      await Promise.all(
        [...new Set(requests.flatMap(request => request.conversationIds))].map(
          logSync.waitUntilSynced,
        ),
      );
      let skippedCount = 0;
      const currentRequests = requests.flatMap(request => {
        const current = assessJoinRequest(services, request);
        if (
          current &&
          (current.status === 'invalid' || current.status !== request.status)
        ) {
          skippedCount += 1;
          return [];
        }
        return current ?? [];
      });
      const outcome = await admitRequesters(services, currentRequests);
      return { ...outcome, pendingCount: outcome.pendingCount + skippedCount };
    },

    async declineRequests(
      requests: readonly AssessedJoinRequest[],
    ): Promise<void> {
      groupCodes.recordDeclines(
        requests.map(({ code, userId }) => ({ codeId: code?.codeId, userId })),
      );
      await api.callRoute('declineJoinRequests', {
        requestIds: requests.map(request => request.requestId),
      });
      await refreshRequests();
    },

    /** Withdraws a pending request, or dismisses a declined one. */
    async withdrawRequest({
      requestId,
      isDeclined,
    }: OwnJoinRequest): Promise<void> {
      await api.callRoute('withdrawJoinRequest', { requestId, isDeclined });
      await refreshRequests();
    },
  };
}

export type JoinRequests = ReturnType<typeof createJoinRequests>;
