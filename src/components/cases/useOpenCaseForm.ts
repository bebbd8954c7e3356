import { useMainNavigation } from '../../hooks/useMainNavigation';
import { getMainTimeline } from '../../services/messaging/model/refs';

/** Returns the function that opens New case for a conversation. */
export function useOpenCaseForm(transition: 'push' | 'replace') {
  const navigation = useMainNavigation();
  return (conversationId: string) =>
    navigation[transition]('ContentForm', {
      kind: 'case',
      timeline: getMainTimeline(conversationId),
    });
}
