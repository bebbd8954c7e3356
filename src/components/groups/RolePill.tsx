import { t } from '../../i18n';
import type { GroupMember } from '../../services/features/groups/groupMembers';
import { StatusPill } from '../../ui';

export function RolePill({ status }: Pick<GroupMember, 'status'>) {
  return status === 'member' ? null : (
    <StatusPill
      label={t(`members.statuses.${status}`)}
      tone={status === 'admin' ? 'accent' : 'warning'}
    />
  );
}
