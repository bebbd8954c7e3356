import { useMutation } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo } from 'react';
import { useGroupMembers } from '../components/groups/useGroupMembers';
import { PeoplePicker } from '../components/people/PeoplePicker';
import { usePeopleSelection } from '../components/people/usePeopleSelection';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { formatNameList } from '../i18n/formatNameList';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { EmptyState, Screen, StackHeader, useConfirmation } from '../ui';

export function RemoveMembersScreen({
  navigation,
  route,
}: MainScreenProps<'RemoveMembers'>) {
  const { conversationId } = route.params;
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const members = useGroupMembers(conversationId);
  const selection = usePeopleSelection(
    useMemo(
      () => members.filter(member => member.userId !== session.userId),
      [members, session],
    ),
  );
  const { selectedIds } = selection;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (userIds: readonly string[]) =>
      session.groups.removeMembers(conversationId, userIds),
    onSuccess: (_result, userIds) =>
      closeSavedScreen(
        navigation,
        t('members.removeSuccess', { count: userIds.length }),
      ),
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  async function confirmRemoval(): Promise<void> {
    const names = selectedIds.map(userId =>
      session.names.getPersonName(userId),
    );
    if (
      await requestConfirmation({
        title: t('members.removeConfirmation.title', {
          people: formatNameList(names),
        }),
        body: t('members.removeConfirmation.body'),
        confirmLabel: t('members.removeConfirmation.confirmLabel'),
        isDestructive: true,
      })
    ) {
      mutate(selectedIds);
    }
  }

  return (
    <Screen testID="remove-members-screen">
      <StackHeader title={t('members.remove')} onBack={navigation.goBack} />
      <PeoplePicker
        selection={selection}
        searchLabel={t('members.search')}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('members.nobodyToRemoveTitle')}
          />
        }
        error={error}
        submitButton={{
          label: t('members.removeSelected', { count: selectedIds.length }),
          variant: 'danger',
          isLoading: isPending,
          onPress: confirmRemoval,
        }}
      />
    </Screen>
  );
}
