import type { ExpiryDays } from '@wardline/protocol';
import Timer from 'lucide-react-native/icons/timer';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listAllowedExpiryDays } from '../../services/account/policy/limitExpiryDays';
import { getNextExpiryDays } from '../../services/messaging/retention/expirySetting';
import { Card, Row } from '../../ui';
import { ChoiceRow } from '../settings/ChoiceRow';

const ICON_PROPS = { icon: Timer, iconColor: 'amber' } as const;

export function ExpiryCard({ conversationId }: { conversationId: string }) {
  const { composer } = useSession();
  const policy = useAppSelector(state => state.policy);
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
          subtitle={
            policy.maxExpiryDays > 0
              ? t('policy.expiryLimit', { count: policy.maxExpiryDays })
              : t('expiry.subtitle')
          }
          explanation={t('expiry.explanation')}
          options={listAllowedExpiryDays(policy)}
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
