import { ApprovalCard } from './ApprovalCard';
import { useApprovalRequests } from './useApprovalRequests';

export function ApprovalCards({ conversationId }: { conversationId?: string }) {
  return useApprovalRequests(conversationId).map(request => (
    <ApprovalCard key={request.userId} request={request} />
  ));
}
