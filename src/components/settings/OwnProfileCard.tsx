import UserPen from 'lucide-react-native/icons/user-pen';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { formatPhone } from '../../services/account/phoneNumbers/phoneNumber';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, Avatar, Card, Row } from '../../ui';
import { VerificationPill } from '../contacts/VerificationPill';
import { describeProfile } from '../people/describeProfile';

export function OwnProfileCard() {
  const navigation = useMainNavigation();
  const isActive = !useIsReadOnly();
  const account = useLiveQuery(({ profiles }) => profiles.getAccount(), []);
  if (!account?.profile) {
    return null;
  }
  const { profile, phone } = account;

  return (
    <Card>
      <View style={styles.summary}>
        <Avatar id={profile.userId} name={profile.fullName} size={58} />
        <View style={styles.text}>
          <AppText variant="headline">{profile.fullName}</AppText>
          <AppText variant="subtitle" tone="secondary">
            {describeProfile(profile)}
          </AppText>
          <AppText
            variant="subtitle"
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatPhone(phone)}
          </AppText>
          <View style={styles.pill}>
            <VerificationPill isVerified={profile.isVerified} />
          </View>
        </View>
      </View>
      {isActive && (
        <Row
          icon={UserPen}
          iconColor="blue"
          title={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.cardMargin,
  },
  text: { flex: 1, gap: 2 },
  pill: { flexDirection: 'row', marginTop: spacing.xs },
});
