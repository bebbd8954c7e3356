import Lock from 'lucide-react-native/icons/lock';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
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
              ? t('conversation.notesSubtitle')
              : t('conversation.encrypted')
          }
          subtitle={
            isNotes
              ? t('conversation.notesEncryptionNote')
              : t('conversation.encryptionNote')
          }
          icon={Lock}
          iconColor="green"
        />
      </Card>
      {peerId !== null && <SafetyCodeCard userId={peerId} />}
    </>
  );
}
