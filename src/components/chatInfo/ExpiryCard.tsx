import { EXPIRY_DAY_OPTIONS, type ExpiryDays } from '@wardline/protocol';
import Timer from 'lucide-react-native/icons/timer';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getNextExpiryDays } from '../../services/messaging/retention/expirySetting';
import { Card, Row } from '../../ui';
import { ChoiceRow } from '../settings/ChoiceRow';

const ICON_PROPS = { icon: Timer, iconColor: 'amber' } as const;

export function ExpiryCard({ conversationId }: { conversationId: string }) {
  const { composer } = useSession();
  const { expiryDays, canManage, canSend } = useLiveQuery(
    session => ({
      expiryDays: getNextExpiryDays(session, conversationId),
      canManage: session.conversations.canManageConversation(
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
          {...ICON_PROPS}
          title={t('settings.automaticDeletion')}
          subtitle={t('expiry.subtitle')}
          explanation={t('expiry.explanation')}
          options={EXPIRY_DAY_OPTIONS}
          selectedOption={expiryDays}
          formatOption={count => t('expiry.option', { count })}
          onSelect={changeExpiry}
        />
      ) : (
        <Row
          {...ICON_PROPS}
          title={t('settings.automaticDeletion')}
          subtitle={canSend ? t('expiry.adminsOnly') : undefined}
          value={t('expiry.option', { count: expiryDays })}
        />
      )}
    </Card>
  );
}
