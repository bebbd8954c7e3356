import { useMutation } from '@tanstack/react-query';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { formatGroupTitles } from '../components/groups/formatGroupTitles';
import { PeoplePicker } from '../components/people/PeoplePicker';
import { usePeopleSelection } from '../components/people/usePeopleSelection';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { closeSavedScreen } from '../navigation/routes/closeSavedScreen';
import type { MainScreenProps } from '../navigation/routes/types';
import {
  comparePeople,
  getPerson,
} from '../services/features/groups/groupMembers';
import { spacing } from '../theme';
import {
  EmptyState,
  Notice,
  Screen,
  StackHeader,
  useConfirmation,
} from '../ui';

export function PlacementEndScreen({
  navigation,
  route,
}: MainScreenProps<'PlacementEnd'>) {
  const { placementId } = route.params;
  const { joinRequests } = useSession();
  const requestConfirmation = useConfirmation();
  const { people, groups } = useLiveQuery(
    session => {
      const placement = session.joinRequests
        .listEndedPlacements()
        .find(item => item.placementId === placementId);
      return {
        people: (placement?.userIds ?? [])
          .map(userId => getPerson(session, userId))
          .sort(comparePeople),
        groups:
          placement &&
          formatGroupTitles(
            session,
            placement.groups.map(group => group.conversationId),
          ),
      };
    },
    [placementId],
  );
  const selection = usePeopleSelection(people, { isPreselected: true });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (userIds: readonly string[]) =>
      joinRequests.endPlacement(placementId, userIds),
    onSuccess: (_result, { length: count }) =>
      closeSavedScreen(
        navigation,
        count > 0
          ? t('members.removeSuccess', { count })
          : t('joinRequests.placement.keepSuccess'),
      ),
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  async function keepEveryone(): Promise<void> {
    const confirmation = t('joinRequests.placement.keepConfirmation', {
      returnObjects: true,
    });
    if (await requestConfirmation(confirmation)) {
      mutate([]);
    }
  }

  return (
    <Screen testID="placement-end-screen">
      <StackHeader
        title={t('joinRequests.placement.title')}
        onBack={navigation.goBack}
      />
      <PeoplePicker
        selection={selection}
        header={
          groups && (
            <Notice
              text={t('joinRequests.placement.explanation', { groups })}
              action={{
                label: t('joinRequests.placement.keepAll'),
                isDisabled: isPending,
                onPress: keepEveryone,
              }}
              style={styles.notice}
            />
          )
        }
        searchLabel={t('members.search')}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('joinRequests.placement.emptyTitle')}
          />
        }
        error={error}
        submitButton={{
          label: t('members.removeSelected', {
            count: selection.selectedIds.length,
          }),
          variant: 'danger',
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
