import Ban from 'lucide-react-native/icons/ban';
import Bug from 'lucide-react-native/icons/bug';
import Server from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import {
  limitExpiryDays,
  listAllowedExpiryDays,
} from '../../services/account/policy/limitExpiryDays';
import { Card, Row, SectionLabel } from '../../ui';
import { ChoiceRow } from './ChoiceRow';
import { usePreferences } from './usePreferences';

export function PrivacySection() {
  const policy = useAppSelector(state => state.policy);
  const navigation = useMainNavigation();
  const { defaultExpiryDays, isCrashReportingEnabled, updatePreferences } =
    usePreferences();

  return (
    <>
      <SectionLabel>{t('settings.privacySection')}</SectionLabel>
      <Card>
        <ChoiceRow
          icon={Timer}
          iconColor="amber"
          title={t('settings.automaticDeletion')}
          subtitle={t('settings.automaticDeletionSubtitle')}
          explanation={t('settings.automaticDeletionExplanation')}
          options={listAllowedExpiryDays(policy)}
          selectedOption={limitExpiryDays(policy, defaultExpiryDays)}
          formatOption={count => t('expiry.option', { count })}
          onSelect={option => updatePreferences({ defaultExpiryDays: option })}
        />
        <Row
          icon={Ban}
          iconColor="darkGrey"
          title={t('contacts.blockedPeople')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <Row
          icon={Server}
          iconColor="blue"
          title={t('settings.serverPrivacy')}
          onPress={() => navigation.navigate('ServerPrivacy')}
        />
        <Row
          icon={Bug}
          title={t('settings.crashReports')}
          subtitle={t('settings.crashReportsSubtitle')}
          control="switch"
          isChecked={isCrashReportingEnabled}
          onPress={() =>
            updatePreferences({
              isCrashReportingEnabled: !isCrashReportingEnabled,
            })
          }
        />
      </Card>
    </>
  );
}
