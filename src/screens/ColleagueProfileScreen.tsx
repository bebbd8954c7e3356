import { useQuery } from '@tanstack/react-query';
import type { Profile } from '@wardline/protocol';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AvailabilityCard } from '../components/availability/AvailabilityCard';
import { DepartureNotice } from '../components/contacts/DepartureNotice';
import { ProfileActions } from '../components/contacts/ProfileActions';
import { ProfileDetails } from '../components/contacts/ProfileDetails';
import { RetryNotice } from '../components/contacts/RetryNotice';
import { VerificationPill } from '../components/contacts/VerificationPill';
import { ColleagueRemovalCard } from '../components/groups/ColleagueRemovalCard';
import { SharedGroupsCard } from '../components/groups/SharedGroupsCard';
import { useContactActions } from '../components/people/useContactActions';
import { useProfileName } from '../components/people/useProfileName';
import { ReportCard } from '../components/reports/ReportCard';
import { SafetyCodeCard } from '../components/safetyCode/SafetyCodeCard';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Avatar,
  Card,
  EmptyState,
  ErrorState,
  LoadingState,
  Row,
  Screen,
  StackHeader,
} from '../ui';

function ProfileContent({ profile }: { profile: Profile }) {
  const { userId, isVerified, departure } = profile;
  const name = useProfileName(profile);
  const hasActions = useSession().userId !== userId && departure !== 'left';
  const contact = useLiveQuery(
    ({ contacts }) => contacts.getContact(userId),
    [userId],
  );
  const actions = useContactActions(profile, name);
  const { label: blockLabel, ...blockProps } = actions.getButtonProps('block');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.identity}>
        <Avatar id={userId} name={name} size={108} />
        <AppText
          role="heading"
          aria-level={2}
          variant="profileName"
          align="center"
          style={styles.name}
        >
          {name}
        </AppText>
        <VerificationPill
          isVerified={isVerified && contact?.state !== 'unconfirmed'}
        />
      </View>
      <DepartureNotice departure={departure} />
      {hasActions && (
        <ProfileActions userId={userId} contact={contact} actions={actions} />
      )}
      <RetryNotice error={actions.error} onRetry={actions.retryAction} />
      <AvailabilityCard userId={userId} />
      <ProfileDetails profile={profile} phone={contact?.phone ?? null} />
      {hasActions && (
        <>
          <SafetyCodeCard userId={userId} />
          <SharedGroupsCard userId={userId} />
          <ColleagueRemovalCard userId={userId} name={name} />
        </>
      )}
      {hasActions && contact?.state !== 'blocked' && (
        <Card>
          <Row {...blockProps} title={blockLabel} icon={Ban} isDestructive />
        </Card>
      )}
      {hasActions && (
        <ReportCard subjectKind="profile" subjectId={userId} name={name} />
      )}
    </ScrollView>
  );
}

export function ColleagueProfileScreen({
  navigation,
  route,
}: MainScreenProps<'ColleagueProfile'>) {
  const { userId } = route.params;
  const session = useSession();
  const profile = useLiveQuery(
    ({ profiles }) => profiles.getProfile(userId),
    [userId],
  );
  // The record store owns the profile; this query only tracks the request that refreshes it.
  const refreshQuery = useQuery({
    queryKey: ['profileRefresh', userId],
    queryFn: () => session.profiles.refreshProfiles([userId]).then(() => null),
    gcTime: 0,
  });

  function renderContent() {
    if (profile) {
      return <ProfileContent profile={profile} />;
    }
    if (refreshQuery.isPending) {
      return <LoadingState />;
    }
    return refreshQuery.isError ? (
      <ErrorState
        body={getErrorText(refreshQuery.error)}
        onRetry={refreshQuery.refetch}
      />
    ) : (
      <EmptyState
        icon={UserRoundX}
        title={t('profile.unavailableTitle')}
        body={t('profile.unavailableBody')}
      />
    );
  }

  return (
    <Screen background="grouped" testID="colleague-profile-screen">
      <StackHeader title={t('profile.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.formMargin,
  },
  name: { alignSelf: 'stretch' },
});
