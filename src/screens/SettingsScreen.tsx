import { formatDeviceCode } from '@wardline/protocol';
import { ScrollView, StyleSheet } from 'react-native';
import { OwnAvailabilityCard } from '../components/availability/OwnAvailabilityCard';
import { OrganisationSection } from '../components/policy/OrganisationSection';
import { AccountSection } from '../components/settings/AccountSection';
import { DisplaySection } from '../components/settings/DisplaySection';
import { NotificationsSection } from '../components/settings/NotificationsSection';
import { OwnProfileCard } from '../components/settings/OwnProfileCard';
import { PagingSection } from '../components/settings/PagingSection';
import { PrivacySection } from '../components/settings/PrivacySection';
import { SecuritySection } from '../components/settings/SecuritySection';
import { useLanguage } from '../hooks/useLanguage';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getAccountCode } from '../services/account/contacts/nameDetail';
import { spacing } from '../theme';
import { AppText, TabHeader, TabScreen, useTabBarInset } from '../ui';

export function SettingsScreen() {
  const { platform, identity } = useSession();
  useLanguage();
  const paddingBottom = useTabBarInset();

  return (
    <TabScreen background="grouped">
      <TabHeader title={t('app.settingsTab')} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <OwnProfileCard />
        <OwnAvailabilityCard />
        <SecuritySection />
        <PrivacySection />
        <NotificationsSection />
        <PagingSection />
        <DisplaySection />
        <OrganisationSection />
        <AccountSection />
        <AppText
          variant="caption"
          tone="secondary"
          align="center"
          style={styles.version}
        >
          {t('settings.footer', {
            version: platform.deviceInfo.getAppVersion(),
            accountCode: getAccountCode(identity.userId),
            deviceCode: formatDeviceCode(identity.identityPublicKey),
          })}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.lg } });
