import type { Listing, Profile } from '@wardline/protocol';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppText,
  Avatar,
  Card,
  Notice,
  PersonRow,
  Row,
  SectionLabel,
  StatusPill,
} from '../../ui';
import { VerificationPill } from '../contacts/VerificationPill';
import { describeProfile } from '../people/describeProfile';
import { useProfileName } from '../people/useProfileName';
import { describeListing } from './describeListing';
import { JoinControls } from './JoinControls';

function AdminRow({ profile }: { profile: Profile }) {
  return (
    <PersonRow
      id={profile.userId}
      name={useProfileName(profile)}
      subtitle={describeProfile(profile)}
      detail={
        <View style={styles.badge}>
          <VerificationPill isVerified={profile.isVerified} />
        </View>
      }
    />
  );
}

export function ListingDetails({ listing }: { listing: Listing }) {
  const { conversationId, name, description, admins, adminCount } = listing;
  return (
    <>
      <Card isPadded style={styles.identity}>
        <Avatar id={conversationId} name={name} kind="community" size={72} />
        <AppText
          role="heading"
          aria-level={2}
          variant="profileName"
          align="center"
          style={styles.line}
        >
          {name}
        </AppText>
        <AppText
          variant="secondary"
          tone="secondary"
          align="center"
          style={styles.line}
        >
          {describeListing(listing)}
        </AppText>
        {listing.isVerifiedOnly && (
          <StatusPill
            tone="success"
            icon={BadgeCheck}
            label={t('communities.verifiedOnly')}
          />
        )}
        <AppText align="center" style={styles.line}>
          {description}
        </AppText>
      </Card>
      <View style={styles.controls}>
        {!listing.isListed && (
          <Notice
            tone="warning"
            text={
              listing.isUnlistedByOperator
                ? t('communities.unlistedByOperator')
                : t('communities.notListed')
            }
          />
        )}
        <JoinControls listing={listing} />
        <AppText variant="subtitle" tone="secondary" style={styles.rules}>
          {t('communities.rules')}
        </AppText>
      </View>
      <View>
        <SectionLabel>{t('communities.admins')}</SectionLabel>
        <Card>
          {admins.map(admin => (
            <AdminRow key={admin.userId} profile={admin} />
          ))}
          {adminCount > admins.length && (
            <Row
              title={t('communities.moreAdmins', {
                count: adminCount - admins.length,
              })}
            />
          )}
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', paddingTop: 2 },
  identity: { alignItems: 'center', gap: spacing.sm },
  line: { alignSelf: 'stretch' },
  controls: { gap: spacing.sm, paddingHorizontal: spacing.cardMargin },
  rules: { paddingHorizontal: spacing.lg },
});
