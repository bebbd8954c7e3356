import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useGroupStatus } from '../../hooks/useGroupStatus';
import { useSession } from '../../hooks/useServices';
import { groupText } from '../../i18n/groups';
import { Card, Row } from '../../ui';

export function LeaveGroupCard({ conversationId }: { conversationId: string }) {
  const session = useSession();
  const { isMember, canManage, successorId } = useGroupStatus(conversationId);
  const { pendingKey, requestChange } = useConfirmedMutation();
  if (!isMember) {
    return null;
  }
  return (
    <Card>
      {canManage && (
        <Row
          title={groupText.close}
          icon={Lock}
          isDestructive
          isLoading={pendingKey === 'close'}
          onPress={() =>
            requestChange({
              key: 'close',
              confirmation: {
                ...groupText.closeConfirmation,
                icon: Lock,
                isDestructive: true,
              },
              submitChange: () => session.groups.closeGroup(conversationId),
              successText: groupText.closeSuccess,
            })
          }
        />
      )}
      <Row
        title={groupText.leave}
        icon={LogOut}
        isDestructive
        isLoading={pendingKey === 'leave'}
        onPress={() =>
          requestChange({
            key: 'leave',
            confirmation: {
              ...groupText.formatLeaveConfirmation(
                successorId && session.names.getPersonName(successorId),
              ),
              icon: LogOut,
              isDestructive: true,
            },
            submitChange: () => session.groups.leaveGroup(conversationId),
            successText: groupText.leaveSuccess,
          })
        }
      />
    </Card>
  );
}
