import type { MainStackParamList } from '../../navigation/routes/types';
import type { MessageEntry } from '../../services/messaging/model/types';

/** A case opens in its thread, because its view in the main timeline omits most of the searched text. */
export function getResultParams(
  { conversationId, caseId, messageId, content }: MessageEntry,
  searchTerms: readonly string[],
): MainStackParamList['Conversation'] {
  return content.kind === 'case'
    ? { conversationId, caseId: content.caseId, searchTerms }
    : { conversationId, caseId, messageId, searchTerms };
}
