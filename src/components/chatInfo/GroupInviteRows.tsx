import Link from 'lucide-react-native/icons/link';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { CountBadge, Row } from '../../ui';

/** For an admin. A community is joined through Discover, so it has no codes. */
export function GroupInviteRows({
  conversationId,
}: {
  conversationId: string;
}) {
  const navigation = useMainNavigation();
  const { isCommunity, hasCodes, requestCount } = useLiveQuery(
    ({ conversations, groupCodes, joinRequests }) => ({
      isCommunity: conversations.isCommunity(conversationId),
      hasCodes: groupCodes.listCodes(conversationId).length > 0,
      requestCount: joinRequests.listRequests(conversationId).length,
    }),
    [conversationId],
  );
  return (
    <>
      {!isCommunity && (
        <Row
          title={t('groupCodes.invite')}
          icon={Link}
          iconColor="violet"
          onPress={() =>
            navigation.navigate(hasCodes ? 'GroupCodes' : 'NewGroupCode', {
              conversationId,
            })
          }
        />
      )}
      {(isCommunity || hasCodes || requestCount > 0) && (
        <Row
          title={t('joinRequests.title')}
          icon={UserRoundCheck}
          iconColor="green"
          trailing={<CountBadge count={requestCount} />}
          onPress={() =>
            navigation.navigate('JoinRequests', { conversationId })
          }
        />
      )}
    </>
  );
}
