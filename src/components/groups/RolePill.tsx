import { memberText } from '../../i18n/groups';
import type { GroupMember } from '../../services/features/groups/groupMembers';
import { StatusPill } from '../../ui';

export function RolePill({ status }: Pick<GroupMember, 'status'>) {
  return status === 'member' ? null : (
    <StatusPill
      label={memberText.statuses[status]}
      tone={status === 'admin' ? 'accent' : 'warning'}
    />
  );
}
