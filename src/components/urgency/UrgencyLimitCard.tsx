import Siren from 'lucide-react-native/icons/siren';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';

/** Rendered for a group's admins only. A community has no urgent messages. */
export function UrgencyLimitCard({
  conversationId,
}: {
  conversationId: string;
}) {
  const { composer } = useSession();
  const canWrite = useCanWrite(conversationId);
  const { isAdmin, isRestricted } = useLiveQuery(
    ({ conversations, urgency, userId }) => ({
      isAdmin:
        conversations.getConversation(conversationId).kind === 'group' &&
        !conversations.isCommunity(conversationId) &&
        conversations.isGroupAdmin(conversationId, userId),
      isRestricted: urgency.isRestricted(conversationId),
    }),
    [conversationId],
  );
  const toggleRestriction = () =>
    composer.sendAction(conversationId, {
      kind: 'restrict_urgency',
      isUrgencyRestricted: !isRestricted,
    });
  return (
    isAdmin &&
    canWrite && (
      <Card>
        <Row
          icon={Siren}
          iconColor="amber"
          title={t('urgency.limitTitle')}
          subtitle={t('urgency.limitSubtitle')}
          control="switch"
          isChecked={isRestricted}
          onPress={() => saveOrShowError(toggleRestriction)}
        />
      </Card>
    )
  );
}
