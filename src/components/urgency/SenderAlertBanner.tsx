import X from 'lucide-react-native/icons/x';
import { Fragment } from 'react';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import type { SenderAlert } from '../../services/features/urgency/senderAlerts';
import { Button, IconButton } from '../../ui';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { CallButton } from './CallButton';
import { SendToCoverButton } from './SendToCoverButton';
import { UrgentBanner } from './UrgentBanner';

const MAX_NAME_COUNT = 2;

interface SenderAlertBannerProps {
  alert: SenderAlert;
  isCompact: boolean;
  onPress: () => void;
}

export function SenderAlertBanner({
  alert,
  isCompact,
  onPress,
}: SenderAlertBannerProps) {
  const { kind, message, userIds } = alert;
  const { conversationId, messageId } = message;
  const { urgency } = useSession();
  const views = usePayloadViews();
  const navigation = useMainNavigation();
  const recipients = useLiveQuery(
    session =>
      formatNameList(
        userIds.map(userId => session.names.getPersonName(userId)),
        MAX_NAME_COUNT,
      ) || session.names.getConversationTitle(conversationId),
    [conversationId, userIds],
  );
  return (
    <UrgentBanner
      {...t(`urgency.senderAlerts.${kind}`, { returnObjects: true })}
      message={message}
      tone="danger"
      isCompact={isCompact}
      detail={t('urgency.alertSubject', {
        recipients,
        preview: getMessagePreview(views, message),
      })}
      onPress={onPress}
      testID="sender-alert"
    >
      {userIds.length > 1 ? (
        <Button
          variant="inverted"
          size="small"
          label={t('urgency.showRecipients')}
          onPress={() =>
            navigation.navigate('Acknowledgements', {
              conversationId,
              messageId,
            })
          }
        />
      ) : (
        userIds.map(userId => (
          <Fragment key={userId}>
            <SendToCoverButton message={message} userId={userId} />
            <CallButton userId={userId} />
          </Fragment>
        ))
      )}
      <IconButton
        icon={X}
        iconSize={18}
        label={t('common.dismiss')}
        onPress={() => saveOrShowError(() => urgency.dismissSenderAlert(alert))}
      />
    </UrgentBanner>
  );
}
