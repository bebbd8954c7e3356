import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { GroupMember } from '../../services/features/groups/groupMembers';
import { PersonRow } from '../../ui';
import { RowSpinner } from '../contacts/RowSpinner';
import { getPersonRowProps } from '../people/getPersonRowProps';
import { RolePill } from './RolePill';
import type { MemberActions } from './useMemberActions';

interface MemberRowProps {
  member: GroupMember;
  actions: MemberActions;
  avatarSize?: number;
}

export function MemberRow({ member, actions, avatarSize }: MemberRowProps) {
  const { id, name, subtitle } = getPersonRowProps(member);
  const isOwnRow = useSession().userId === id;
  return (
    <PersonRow
      id={id}
      name={isOwnRow ? t('members.ownName', { name }) : name}
      subtitle={subtitle}
      avatarSize={avatarSize}
      trailing={
        actions.pendingUserId === id ? (
          <RowSpinner />
        ) : (
          <RolePill status={member.status} />
        )
      }
      onPress={isOwnRow ? undefined : () => actions.selectMember(id)}
      testID="member-row"
    />
  );
}
