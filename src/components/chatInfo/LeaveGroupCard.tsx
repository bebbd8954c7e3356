import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { useGroupStatus } from '../groups/useGroupStatus';

export function LeaveGroupCard({ conversationId }: { conversationId: string }) {
  const session = useSession();
  const { isMember, canManage, memberCount, successorId } =
    useGroupStatus(conversationId);
  const { pendingKey, requestChange } = useConfirmedMutation();
  if (!isMember) {
    return null;
  }
  return (
    <Card>
      {canManage && memberCount > 1 && successorId === null && (
        <Row
          title={t('members.resign')}
          icon={UserRoundCog}
          isDestructive
          isLoading={pendingKey === 'resign'}
          onPress={() =>
            requestChange({
              key: 'resign',
              confirmation: {
                ...t('members.resignConfirmation', { returnObjects: true }),
                warning: t('members.demoteWarning'),
              },
              submitChange: () =>
                session.groups.demoteMember(conversationId, session.userId),
              successText: t('members.resignSuccess'),
            })
          }
        />
      )}
      {canManage && (
        <Row
          title={t('groups.close')}
          icon={Lock}
          isDestructive
          isLoading={pendingKey === 'close'}
          onPress={() =>
            requestChange({
              key: 'close',
              confirmation: {
                ...t('groups.closeConfirmation', { returnObjects: true }),
                icon: Lock,
                isDestructive: true,
              },
              submitChange: () => session.groups.closeGroup(conversationId),
              successText: t('groups.closeSuccess'),
            })
          }
        />
      )}
      <Row
        title={t('groups.leave')}
        icon={LogOut}
        isDestructive
        isLoading={pendingKey === 'leave'}
        onPress={() =>
          requestChange({
            key: 'leave',
            confirmation: {
              title: t('groups.leaveTitle'),
              body: successorId
                ? t('groups.leaveBodyWithSuccessor', {
                    name: session.names.getPersonName(successorId),
                  })
                : t('groups.leaveBody'),
              confirmLabel: t('groups.leave'),
              icon: LogOut,
              isDestructive: true,
            },
            submitChange: () => session.groups.leaveGroup(conversationId),
            successText: t('groups.leaveSuccess'),
          })
        }
      />
    </Card>
  );
}
