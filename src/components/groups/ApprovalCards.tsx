import { useApprovalRequests } from '../../hooks/useApprovalRequests';
import { ApprovalCard } from './ApprovalCard';

export function ApprovalCards({ conversationId }: { conversationId?: string }) {
  return useApprovalRequests(conversationId).map(request => (
    <ApprovalCard key={request.userId} request={request} />
  ));
}
