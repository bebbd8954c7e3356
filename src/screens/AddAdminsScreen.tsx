import { useMutation } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useGroupMembers } from '../components/groups/useGroupMembers';
import { PeoplePicker } from '../components/people/PeoplePicker';
import { usePeopleSelection } from '../components/people/usePeopleSelection';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { EmptyState, Notice, Screen, StackHeader } from '../ui';

export function AddAdminsScreen({
  navigation,
  route,
}: MainScreenProps<'AddAdmins'>) {
  const { conversationId } = route.params;
  const { groups } = useSession();
  const members = useGroupMembers(conversationId);
  const selection = usePeopleSelection(
    useMemo(
      () => members.filter(member => member.status === 'member'),
      [members],
    ),
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: (userIds: readonly string[]) =>
      Promise.all(
        userIds.map(userId => groups.promoteMember(conversationId, userId)),
      ),
    onSuccess: ({ length: count }) =>
      closeSavedScreen(navigation, t('members.addAdminSuccess', { count })),
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  return (
    <Screen testID="add-admins-screen">
      <StackHeader title={t('members.addAdmin')} onBack={navigation.goBack} />
      <PeoplePicker
        selection={selection}
        header={
          <Notice
            text={t('members.promoteConfirmation.body')}
            style={styles.notice}
          />
        }
        searchLabel={t('members.search')}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('members.nobodyToRemoveTitle')}
          />
        }
        error={error}
        submitButton={{
          label: t('members.promote'),
          isLoading: isPending,
          onPress: () => mutate(selection.selectedIds),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.listMargin, marginBottom: spacing.sm },
});
