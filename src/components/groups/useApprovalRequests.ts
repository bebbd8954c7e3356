import { useLiveQuery } from '../../hooks/useLiveQuery';

/** The requests to rejoin one group or, without `conversationId`, those that Contacts does not already show. */
export function useApprovalRequests(conversationId?: string) {
  return useLiveQuery(
    ({ approvals }) =>
      conversationId
        ? approvals
            .listRequests()
            .filter(request => request.conversationIds.includes(conversationId))
        : approvals.listGroupOnlyRequests(),
    [conversationId],
  );
}
