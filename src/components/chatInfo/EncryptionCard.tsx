import Lock from 'lucide-react-native/icons/lock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { conversationText } from '../../i18n/conversation';
import { Card, Row } from '../../ui';
import { SafetyCodeCard } from '../safetyCode/SafetyCodeCard';

export function EncryptionCard({ conversationId }: { conversationId: string }) {
  const { kind, peerId } = useLiveQuery(
    ({ conversations }) => conversations.getConversation(conversationId),
    [conversationId],
  );
  const isNotes = kind === 'notes';
  return (
    <>
      <Card>
        <Row
          title={
            isNotes
              ? conversationText.notesSubtitle
              : conversationText.encrypted
          }
          subtitle={
            isNotes
              ? conversationText.notesEncryptionNote
              : conversationText.encryptionNote
          }
          icon={Lock}
          iconColor="green"
        />
      </Card>
      {peerId !== null && <SafetyCodeCard userId={peerId} />}
    </>
  );
}
