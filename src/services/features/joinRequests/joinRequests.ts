import {
  DAY_MS,
  listAllMembers,
  type MemberIdentity,
  type OwnJoinRequest,
  type Placement,
  type RouteOutput,
  SECOND_MS,
} from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import type { LogServices } from '../../messaging/log/logServices';
import { getGroupStatus } from '../groups/groupMembers';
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

interface JoinRequestsDependencies
  extends
    AdmissionServices,
    AssessmentServices,
    Pick<
      LogServices,
      | 'changeTracker'
      | 'getSessionPhase'
      | 'logSync'
      | 'scheduler'
      | 'serverClock'
      | 'socket'
    > {
  readonly approvals: {
    confirmColleague(member: MemberIdentity): Promise<void>;
  };
  readonly groups: {
    removeFromGroups(removals: Placement['groups']): Promise<void>;
  };
}

/** The server's list is kept only in memory, so that no stranger's profile is stored. */
export function createJoinRequests(services: JoinRequestsDependencies) {
  const { api, conversations, groupCodes, logSync, scheduler, socket } =
    services;
  const list =
    services.changeTracker.createSignal<RouteOutput<'listJoinRequests'> | null>(
      null,
    );
  const refreshes = createEventChannel();
  let cancelPlacementTimer: CancelTimer | null = null;

  const refreshRequests = createRetryingTask(services, async () => {
    const response = await api.callRoute('listJoinRequests', {});
    list.set(response);
    cancelPlacementTimer?.();
    if (response.nextPlacementEndsAt !== null) {
      const delayMs =
        response.nextPlacementEndsAt - services.serverClock.getEstimateMs();
      cancelPlacementTimer = scheduler.startTimer(
        refreshRequests,
        Math.min(DAY_MS, Math.max(SECOND_MS, delayMs)),
      );
    }
    refreshes.emitEvent();
  });
  socket.onFrame(['ready', 'join_requests_changed'], refreshRequests);

  /** Each has only the members whom this user can still remove. */
  function listEndedPlacements() {
    return (list.get()?.endedPlacements ?? []).flatMap(placement => {
      const groups = placement.groups.flatMap(group => {
        const chain = conversations.chains.get(group.conversationId);
        const memberIds = new Set(
          chain && getGroupStatus(services, group.conversationId).canManage
            ? listAllMembers(chain).map(member => member.userId)
            : [],
        );
        const userIds = group.userIds.filter(userId => memberIds.has(userId));
        return userIds.length > 0 ? { ...group, userIds } : [];
      });
      const userIds = [...new Set(groups.flatMap(group => group.userIds))];
      return userIds.length > 0 ? { ...placement, groups, userIds } : [];
    });
  }

  /**
   * `requests` are the ones that the user saw. One whose status is `invalid`, or differs once the groups' logs are
   * complete, is skipped.
   */
  async function approveRequests(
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
  }

  return {
    refreshRequests,
    approveRequests,
    listEndedPlacements,
    onRequestsRefresh: refreshes.addListener,
    isLoaded: () => list.get() !== null,
    listOwnRequests: () => list.get()?.ownRequests ?? [],

    /** The requests on which this user can decide, oldest first: all, or those that include `conversationId`. */
    listRequests: (conversationId?: string): AssessedJoinRequest[] =>
      (list.get()?.requests ?? [])
        .flatMap(request => assessJoinRequest(services, request) ?? [])
        .filter(
          request =>
            !conversationId || request.conversationIds.includes(conversationId),
        ),

    /** For an `unconfirmed_key` request whose key the user has confirmed. */
    async confirmAndApprove(
      request: AssessedJoinRequest,
    ): Promise<ApprovalOutcome> {
      await services.approvals.confirmColleague(request);
      // Null when the confirmation has restored every requested membership.
      const current = assessJoinRequest(services, request);
      return current
        ? approveRequests([current])
        : { admittedCount: 1, pendingCount: 0, fullConversationIds: [] };
    },

    async declineRequests(
      requests: readonly AssessedJoinRequest[],
    ): Promise<void> {
      await api.callRoute('declineJoinRequests', {
        requestIds: requests.map(request => request.requestId),
      });
      groupCodes.recordDeclines(
        requests.map(({ code, userId }) => ({ codeId: code?.codeId, userId })),
      );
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

    /** Removes `removedUserIds` from the placement's groups, and keeps its other members permanently. */
    async endPlacement(
      placementId: string,
      removedUserIds: readonly string[],
    ): Promise<void> {
      const placement = listEndedPlacements().find(
        item => item.placementId === placementId,
      );
      await services.groups.removeFromGroups(
        (placement?.groups ?? []).map(({ conversationId, userIds }) => ({
          conversationId,
          userIds: userIds.filter(userId => removedUserIds.includes(userId)),
        })),
      );
      await api.callRoute('dismissPlacement', { placementId });
      await refreshRequests();
    },
  };
}

export type JoinRequests = ReturnType<typeof createJoinRequests>;
