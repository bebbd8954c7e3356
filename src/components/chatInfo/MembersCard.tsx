import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useIsCommunity } from '../../hooks/useIsCommunity';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { MemberRow } from '../groups/MemberRow';
import { MemberSheet } from '../groups/MemberSheet';
import { useGroupMembers } from '../groups/useGroupMembers';
import { useGroupStatus } from '../groups/useGroupStatus';
import { useMemberActions } from '../groups/useMemberActions';
import { GroupInviteRows } from './GroupInviteRows';

const PREVIEW_MEMBER_COUNT = 6;

export function MembersCard({ conversationId }: { conversationId: string }) {
  const navigation = useMainNavigation();
  const isCommunity = useIsCommunity(conversationId);
  const { isMember, canManage, memberCount, remainingCapacity, successorId } =
    useGroupStatus(conversationId);
  const members = useGroupMembers(conversationId);
  const actions = useMemberActions(conversationId, members);
  if (!isMember) {
    return null;
  }
  return (
    <Card role="group" aria-label={t('members.title')}>
      {canManage && !isCommunity && (
        <Row
          title={t('members.add')}
          subtitle={
            remainingCapacity === 0 ? t('errors.codes.group_full') : undefined
          }
          icon={UserRoundPlus}
          iconColor="blue"
          onPress={() => navigation.navigate('AddMembers', { conversationId })}
        />
      )}
      {canManage && <GroupInviteRows conversationId={conversationId} />}
      {successorId !== null && (
        <Row
          title={t('members.addAdmin')}
          subtitle={t('members.addAdminHint')}
          icon={UserRoundCog}
          iconColor="amber"
          onPress={() => navigation.navigate('AddAdmins', { conversationId })}
        />
      )}
      {members.slice(0, PREVIEW_MEMBER_COUNT).map(member => (
        <MemberRow
          key={member.userId}
          member={member}
          actions={actions}
          avatarSize={32}
        />
      ))}
      {members.length > PREVIEW_MEMBER_COUNT && (
        <Row
          title={t('members.seeAll')}
          value={String(memberCount)}
          icon={UsersRound}
          iconColor="teal"
          onPress={() =>
            navigation.navigate('GroupMembers', { conversationId })
          }
        />
      )}
      {canManage && members.length > 1 && (
        <Row
          title={t('members.remove')}
          icon={UserRoundMinus}
          onPress={() =>
            navigation.navigate('RemoveMembers', { conversationId })
          }
        />
      )}
      <MemberSheet actions={actions} />
    </Card>
  );
}
