import { useState } from 'react';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import type { GroupMember } from '../../services/features/groups/groupMembers';

/** The state that a list of `members` shares with its one member sheet. */
export function useMemberActions(
  conversationId: string,
  members: readonly GroupMember[],
) {
  const session = useSession();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const [selectedUserId, selectMember] = useState<string | null>(null);
  const selectedMember = members.find(
    member => member.userId === selectedUserId,
  );
  // Otherwise the sheet would reopen when a removed member is added again.
  if (selectedUserId !== null && !selectedMember) {
    selectMember(null);
  }

  return {
    conversationId,
    selectedMember,
    selectMember,
    pendingUserId: pendingKey,

    promoteMember(userId: string) {
      const name = session.names.getPersonName(userId);
      return requestChange({
        key: userId,
        confirmation: {
          title: t('members.promoteConfirmation.title', { name }),
          body: t('members.promoteConfirmation.body'),
          confirmLabel: t('members.promoteConfirmation.confirmLabel'),
        },
        submitChange: () =>
          session.groups.promoteMember(conversationId, userId),
        successText: t('members.promoteSuccess', { name }),
      });
    },

    demoteMember(userId: string) {
      const name = session.names.getPersonName(userId);
      return requestChange({
        key: userId,
        confirmation: {
          title: t('members.demoteTitle', { name }),
          body: t('members.demoteBody'),
          warning: t('members.demoteWarning'),
          confirmLabel: t('members.demote'),
        },
        submitChange: () => session.groups.demoteMember(conversationId, userId),
        successText: t('members.demoteSuccess', { name }),
      });
    },

    removeMember: (userId: string) =>
      requestChange({
        key: userId,
        confirmation: {
          title: t('members.removeConfirmation.title', {
            people: formatNameList([session.names.getPersonName(userId)]),
          }),
          body: t('members.removeConfirmation.body'),
          confirmLabel: t('members.removeConfirmation.confirmLabel'),
          isDestructive: true,
        },
        submitChange: () =>
          session.groups.removeMembers(conversationId, [userId]),
        successText: t('members.removeSuccess', { count: 1 }),
      }),
  };
}

export type MemberActions = ReturnType<typeof useMemberActions>;
