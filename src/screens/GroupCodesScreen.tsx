import { useQuery } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { ScrollView, StyleSheet } from 'react-native';
import { GroupCodeCard } from '../components/joinRequests/GroupCodeCard';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Card,
  CountBadge,
  EmptyState,
  Row,
  Screen,
  StackHeader,
} from '../ui';

export function GroupCodesScreen({
  navigation,
  route: { params },
}: MainScreenProps<'GroupCodes'>) {
  const { conversationId } = params;
  const session = useSession();
  const { codes, requestCount } = useLiveQuery(
    ({ groupCodes, joinRequests }) => ({
      codes: groupCodes.listCodes(conversationId),
      requestCount: joinRequests.listRequests(conversationId).length,
    }),
    [conversationId],
  );
  // The record store owns the codes; this query only updates their use counts when a request arrives.
  useQuery({
    queryKey: ['groupCodeRefresh', requestCount],
    queryFn: () => session.groupCodes.refreshCodes().then(() => null),
    gcTime: 0,
  });
  const openForm = () => navigation.navigate('NewGroupCode', params);

  return (
    <Screen background="grouped" testID="group-codes-screen">
      <StackHeader title={t('groupCodes.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        {codes.length === 0 ? (
          <EmptyState
            icon={Link}
            title={t('groupCodes.emptyTitle')}
            body={t('groupCodes.emptyBody')}
            action={{ label: t('groupCodes.createAnother'), onPress: openForm }}
          />
        ) : (
          <>
            <AppText variant="secondary" tone="secondary" align="center">
              {t('groupCodes.explanation')}
            </AppText>
            {codes.map(code => (
              <GroupCodeCard key={code.codeId} groupCode={code} />
            ))}
            <Card hasMargin={false}>
              <Row
                title={t('joinRequests.title')}
                icon={UserRoundCheck}
                iconColor="green"
                trailing={<CountBadge count={requestCount} />}
                onPress={() => navigation.navigate('JoinRequests', params)}
              />
              <Row
                title={t('groupCodes.createAnother')}
                icon={Plus}
                iconColor="violet"
                onPress={openForm}
              />
            </Card>
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.cardMargin,
    paddingBottom: spacing.xxl,
  },
});
