import { useMainNavigation } from '../../hooks/useMainNavigation';
import type { CaseRef } from '../../services/features/cases/caseStore';

/** Returns the function that opens a thread above its conversation. */
export function useOpenThread({ conversationId, caseId }: CaseRef): () => void {
  const navigation = useMainNavigation();
  return () => navigation.push('Conversation', { conversationId, caseId });
}
