import { EXPIRY_DAY_OPTIONS, type ExpiryDays } from '@wardline/protocol';
import Timer from 'lucide-react-native/icons/timer';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { expiryText } from '../../i18n/messageActions';
import { settingsText } from '../../i18n/settings';
import { getNextExpiryDays } from '../../services/messaging/retention/expirySetting';
import { Card, Row } from '../../ui';
import { ChoiceRow } from '../settings/ChoiceRow';

const ROW_PROPS = {
  title: settingsText.automaticDeletion,
  icon: Timer,
  iconColor: 'amber',
} as const;

export function ExpiryCard({ conversationId }: { conversationId: string }) {
  const { composer } = useSession();
  const { expiryDays, canManage, canSend } = useLiveQuery(
    session => ({
      expiryDays: getNextExpiryDays(session, conversationId),
      canManage: session.conversations.canManageChat(
        conversationId,
        session.userId,
      ),
      canSend: session.composer.getSendRestriction(conversationId) === null,
    }),
    [conversationId],
  );

  function changeExpiry(option: ExpiryDays): void {
    if (option !== expiryDays) {
      saveOrShowError(() =>
        composer.sendAction(conversationId, {
          kind: 'set_expiry',
          expiryDays: option,
        }),
      );
    }
  }

  return (
    <Card>
      {canManage && canSend ? (
        <ChoiceRow
          {...ROW_PROPS}
          subtitle={expiryText.subtitle}
          explanation={expiryText.explanation}
          options={EXPIRY_DAY_OPTIONS}
          selectedOption={expiryDays}
          formatOption={settingsText.formatExpiry}
          onSelect={changeExpiry}
        />
      ) : (
        <Row
          {...ROW_PROPS}
          subtitle={canSend ? expiryText.adminsOnly : undefined}
          value={settingsText.formatExpiry(expiryDays)}
        />
      )}
    </Card>
  );
}
