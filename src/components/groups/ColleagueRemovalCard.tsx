import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  listManagedGroupIds,
  listSharedGroupIds,
} from '../../services/features/groups/groupMembers';
import { Card, Row } from '../../ui';
import { formatGroupTitles } from './formatGroupTitles';

interface ColleagueRemovalCardProps {
  userId: string;
  name: string;
}

export function ColleagueRemovalCard({
  userId,
  name,
}: ColleagueRemovalCardProps) {
  const session = useSession();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const managedIds = useLiveQuery(
    services => listManagedGroupIds(services, userId),
    [userId],
  );
  const connectionId = useLiveQuery(
    ({ contacts }) => {
      const contact = contacts.getContact(userId);
      return contact?.state === 'accepted' ? contact.connectionId : null;
    },
    [userId],
  );

  function confirmGroupRemoval(): Promise<void> {
    const otherIds = listSharedGroupIds(session, userId).filter(
      conversationId => !managedIds.includes(conversationId),
    );
    return requestChange({
      key: 'groups',
      confirmation: {
        title: t('profile.groupRemoval.title', {
          name,
          groups: formatGroupTitles(session, managedIds),
        }),
        body: t('members.removeConfirmation.body'),
        warning:
          otherIds.length > 0
            ? t('profile.groupRemoval.otherGroups', {
                groups: formatGroupTitles(session, otherIds),
              })
            : undefined,
        confirmLabel: t('members.removeConfirmation.confirmLabel'),
        isDestructive: true,
      },
      submitChange: () =>
        session.groups.removeFromGroups(
          managedIds.map(conversationId => ({
            conversationId,
            userIds: [userId],
          })),
        ),
      successText: t('profile.groupRemoval.success', {
        count: managedIds.length,
      }),
    });
  }

  return managedIds.length === 0 && connectionId === null ? null : (
    <Card>
      {managedIds.length > 0 && (
        <Row
          title={t('profile.groupRemoval.label')}
          icon={UserRoundMinus}
          isDestructive
          isLoading={pendingKey === 'groups'}
          onPress={confirmGroupRemoval}
        />
      )}
      {connectionId !== null && (
        <Row
          title={t('profile.connectionRemoval.label')}
          icon={Unlink}
          isDestructive
          isLoading={pendingKey === 'connection'}
          onPress={() =>
            requestChange({
              key: 'connection',
              confirmation: {
                title: t('profile.connectionRemoval.title', { name }),
                body: t('profile.connectionRemoval.body'),
                confirmLabel: t('profile.connectionRemoval.label'),
                isDestructive: true,
              },
              submitChange: () =>
                session.contacts.removeConnection(connectionId),
              successText: t('profile.connectionRemoval.success'),
            })
          }
        />
      )}
    </Card>
  );
}
