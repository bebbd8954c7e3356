import { useQuery } from '@tanstack/react-query';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenSession } from '../bootstrap/screenServices';
import { formatGroupTitles } from '../components/groups/formatGroupTitles';
import { JoinRequestRow } from '../components/joinRequests/JoinRequestRow';
import { useJoinDecisions } from '../components/joinRequests/useJoinDecisions';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import {
  type AssessedJoinRequest,
  isBulkApprovable,
} from '../services/features/joinRequests/assessJoinRequest';
import { spacing } from '../theme';
import {
  AppText,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  ScreenFooter,
  SectionLabel,
  StackHeader,
  VirtualList,
} from '../ui';

/** Each section label, followed by its requests. Requests that Approve all omits are last. */
function buildListItems(
  session: ScreenSession,
  requests: readonly AssessedJoinRequest[],
): (string | AssessedJoinRequest)[] {
  const sections = new Map<string, (string | AssessedJoinRequest)[]>();
  for (const request of [
    ...requests.filter(isBulkApprovable),
    ...requests.filter(item => !isBulkApprovable(item)),
  ]) {
    const { conversationIds, status } = request;
    const labelKey =
      status === 'verified' || status === 'open' ? 'section' : 'reviewSection';
    const sectionKey = [labelKey, ...conversationIds].sort().join();
    const section = sections.get(sectionKey) ?? [
      t(`joinRequests.${labelKey}`, {
        groups: formatGroupTitles(session, conversationIds),
      }),
    ];
    section.push(request);
    sections.set(sectionKey, section);
  }
  return [...sections.values()].flat();
}

function RequestList({ requests }: { requests: AssessedJoinRequest[] }) {
  const decisions = useJoinDecisions();
  const items = useLiveQuery(
    session => buildListItems(session, requests),
    [requests],
  );
  const listedProfiles = useMemo(
    () => requests.map(request => request.profile),
    [requests],
  );
  // A community has no tasks.
  const sharesTasks = useLiveQuery(
    ({ conversations }) =>
      requests.some(({ conversationIds }) =>
        conversationIds.some(id => !conversations.isCommunity(id)),
      ),
    [requests],
  );
  const bulkRequests = requests.filter(isBulkApprovable);
  const excludedCount = requests.length - bulkRequests.length;
  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item, index) =>
          typeof item === 'string' ? String(index) : item.requestId
        }
        getItemType={item => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel inset="list">{item}</SectionLabel>
          ) : (
            <JoinRequestRow
              request={item}
              listedProfiles={listedProfiles}
              decisions={decisions}
            />
          )
        }
        ListHeaderComponent={
          sharesTasks ? (
            <Notice text={t('joinRequests.disclosure')} style={styles.notice} />
          ) : null
        }
        ListFooterComponent={
          requests.length > 1 ? (
            <Button
              label={t('joinRequests.declineAll')}
              variant="text"
              {...decisions.getDeclineAllProps(requests)}
            />
          ) : null
        }
      />
      {bulkRequests.length > 0 && (
        <ScreenFooter>
          {excludedCount > 0 && (
            <AppText variant="subtitle" tone="secondary" align="center">
              {t('joinRequests.excluded', { count: excludedCount })}
            </AppText>
          )}
          <Button
            label={t('joinRequests.approveAll', {
              requestCount: bulkRequests.length,
            })}
            {...decisions.getApproveAllProps(bulkRequests)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function JoinRequestsScreen({
  navigation,
  route,
}: MainScreenProps<'JoinRequests'>) {
  const { conversationId } = route.params;
  const session = useSession();
  const requests = useLiveQuery(
    ({ joinRequests }) =>
      joinRequests.isLoaded()
        ? joinRequests.listRequests(conversationId)
        : null,
    [conversationId],
  );
  // The service owns the list; this query only tracks the request that refreshes it.
  const refreshQuery = useQuery({
    queryKey: ['joinRequestRefresh'],
    queryFn: () => session.joinRequests.refreshRequests().then(() => null),
    gcTime: 0,
  });

  function renderContent() {
    if (!requests) {
      return refreshQuery.isError ? (
        <ErrorState
          body={getErrorText(refreshQuery.error)}
          onRetry={refreshQuery.refetch}
        />
      ) : (
        <LoadingState />
      );
    }
    return requests.length > 0 ? (
      <RequestList requests={requests} />
    ) : (
      <EmptyState
        icon={UserRoundCheck}
        title={t('joinRequests.emptyTitle')}
        body={t('joinRequests.emptyBody')}
      />
    );
  }

  return (
    <Screen testID="join-requests-screen">
      <StackHeader title={t('joinRequests.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.listMargin },
});
