import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { MemberField } from './MemberField';
import { useAssignableMembers } from './useAssignableMembers';

interface AssigneeFieldProps {
  conversationId: string;
  assigneeId: string | null;
  onSelect: (assigneeId: string | null) => void;
}

export function AssigneeField({
  conversationId,
  assigneeId,
  onSelect,
}: AssigneeFieldProps) {
  const { userId } = useSession();
  return (
    <MemberField
      label={t('tasks.owner')}
      fixedOptions={[
        { userId: null, name: t('tasks.form.nobody') },
        { userId, name: t('tasks.form.me') },
      ]}
      members={useAssignableMembers([conversationId])}
      selectedId={assigneeId}
      onSelect={onSelect}
    />
  );
}
