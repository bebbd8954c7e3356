import type { OwnJoinRequest } from '@wardline/protocol';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { StyleSheet } from 'react-native';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row } from '../../ui';

/** The card does not scroll. Further requests appear as these are resolved. */
const MAX_OWN_REQUEST_COUNT = 2;

function OwnRequestRow({ request }: { request: OwnJoinRequest }) {
  const { joinRequests } = useSession();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const { conversationIds, creatorName: name, isDeclined } = request;
  const action = isDeclined ? 'dismiss' : 'withdraw';
  return (
    <Row
      icon={isDeclined ? UserRoundX : Hourglass}
      iconColor={isDeclined ? 'red' : 'darkGrey'}
      title={t(`joinRequests.own.${isDeclined ? 'declined' : 'pending'}`, {
        count: conversationIds.length,
      })}
      subtitle={name ? t('joinRequests.own.codeFrom', { name }) : undefined}
      isLoading={pendingKey !== null}
      onPress={() =>
        requestChange({
          key: action,
          confirmation: {
            ...t(`joinRequests.own.${action}Confirmation`, {
              returnObjects: true,
            }),
            isDestructive: !isDeclined,
          },
          submitChange: () => joinRequests.withdrawRequest(request),
          successText: t(`joinRequests.own.${action}Success`),
        })
      }
    />
  );
}

/** Above the conversation list: the decisions that await an admin, and the user's own requests with a code. */
export function JoinNotices() {
  const navigation = useMainNavigation();
  const { requestCount, placement, ownRequests } = useLiveQuery(
    ({ joinRequests }) => ({
      requestCount: joinRequests.listRequests().length,
      placement: joinRequests.listEndedPlacements()[0],
      ownRequests: joinRequests
        .listOwnRequests()
        .filter(request => request.creatorName !== null)
        .sort((left, right) => +right.isDeclined - +left.isDeclined)
        .slice(0, MAX_OWN_REQUEST_COUNT),
    }),
    [],
  );
  if (requestCount === 0 && !placement && ownRequests.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {requestCount > 0 && (
        <Row
          icon={UserRoundCheck}
          iconColor="green"
          title={t('joinRequests.waiting', { count: requestCount })}
          onPress={() => navigation.navigate('JoinRequests', {})}
        />
      )}
      {placement && (
        <Row
          icon={CalendarClock}
          iconColor="amber"
          title={t('joinRequests.placement.title')}
          subtitle={t('joinRequests.placement.offer', {
            count: placement.userIds.length,
          })}
          onPress={() =>
            navigation.navigate('PlacementEnd', {
              placementId: placement.placementId,
            })
          }
        />
      )}
      {ownRequests.map(request => (
        <OwnRequestRow
          key={`${request.requestId}/${request.isDeclined}`}
          request={request}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.xs } });
