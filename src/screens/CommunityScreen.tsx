import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { ScrollView, StyleSheet } from 'react-native';
import { ListingDetails } from '../components/communities/ListingDetails';
import { useListingQuery } from '../components/communities/useListings';
import { useGroupStatus } from '../components/groups/useGroupStatus';
import { ReportCard } from '../components/reports/ReportCard';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Row,
  Screen,
  StackHeader,
} from '../ui';

export function CommunityScreen({
  navigation,
  route,
}: MainScreenProps<'Community'>) {
  const { conversationId } = route.params;
  const {
    data: listing,
    isPending,
    error,
    refetch,
  } = useListingQuery(conversationId);
  const { canManage } = useGroupStatus(conversationId);
  return (
    <Screen background="grouped" testID="community-screen">
      <StackHeader
        title={t('communities.community')}
        onBack={navigation.goBack}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {isPending && <LoadingState />}
        {error && listing === undefined && (
          <ErrorState body={getErrorText(error)} onRetry={refetch} />
        )}
        {listing === null && (
          <EmptyState
            icon={EyeOff}
            title={t('communities.unavailableTitle')}
            body={t('communities.unavailableBody')}
          />
        )}
        {listing && <ListingDetails listing={listing} />}
        {canManage && listing !== undefined && (
          <Card>
            <Row
              icon={Pencil}
              iconColor="teal"
              title={t('communities.editListing')}
              onPress={() =>
                navigation.navigate('EditListing', { conversationId, listing })
              }
            />
          </Card>
        )}
        {listing && !canManage && (
          <ReportCard
            subjectKind="community"
            subjectId={conversationId}
            name={listing.name}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xxl },
});
