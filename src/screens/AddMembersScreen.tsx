import { useMutation } from '@tanstack/react-query';
import { NobodyToAdd } from '../components/groups/NobodyToAdd';
import { useGroupStatus } from '../components/groups/useGroupStatus';
import { PeoplePicker } from '../components/people/PeoplePicker';
import { usePeopleSelection } from '../components/people/usePeopleSelection';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { formatNameList } from '../i18n/formatNameList';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { listAddablePeople } from '../services/features/groups/groupMembers';
import { Screen, showToast, StackHeader } from '../ui';

export function AddMembersScreen({
  navigation,
  route,
}: MainScreenProps<'AddMembers'>) {
  const { conversationId } = route.params;
  const { groups, names } = useSession();
  const { remainingCapacity } = useGroupStatus(conversationId);
  const selection = usePeopleSelection(
    useLiveQuery(
      session => listAddablePeople(session, conversationId),
      [conversationId],
    ),
  );
  const taskCount = useLiveQuery(
    ({ tasks }) =>
      tasks
        .listLoggedOpenTasks()
        .filter(task => task.conversationId === conversationId).length,
    [conversationId],
  );
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (userIds: readonly string[]) =>
      groups.addMembers(conversationId, userIds),
    onSuccess(rejectedIds, userIds) {
      const successText = t('members.addSuccess', {
        count: userIds.length - rejectedIds.length,
      });
      closeSavedScreen(navigation, successText);
      if (rejectedIds.length > 0) {
        showToast({
          tone: 'warning',
          title: successText,
          text: t('members.notAdded', {
            people: formatNameList(
              rejectedIds.map(names.getPersonName),
              Infinity,
            ),
            count: rejectedIds.length,
          }),
        });
      }
    },
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  return (
    <Screen testID="add-members-screen">
      <StackHeader title={t('members.add')} onBack={navigation.goBack} />
      <PeoplePicker
        selection={selection}
        // The addition that fills the group is not an error.
        maxCount={isPending || isSuccess ? Infinity : remainingCapacity}
        searchLabel={t('chats.searchColleagues')}
        emptyState={<NobodyToAdd />}
        error={error}
        submitHint={
          taskCount > 0
            ? t('tasks.sharedWithNewMembers', { count: taskCount })
            : undefined
        }
        submitButton={{
          label: t('members.addSelected', {
            count: selection.selectedIds.length,
          }),
          isLoading: isPending,
          onPress: () => mutate(selection.selectedIds),
        }}
      />
    </Screen>
  );
}
