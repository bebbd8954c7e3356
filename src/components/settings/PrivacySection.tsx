import { EXPIRY_DAY_OPTIONS } from '@wardline/protocol';
import Ban from 'lucide-react-native/icons/ban';
import Bug from 'lucide-react-native/icons/bug';
import Server from 'lucide-react-native/icons/server';
import Timer from 'lucide-react-native/icons/timer';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePreferences } from '../../hooks/usePreferences';
import { contactsText } from '../../i18n/contacts';
import { settingsText } from '../../i18n/settings';
import { Card, Row, SectionLabel } from '../../ui';
import { ChoiceRow } from './ChoiceRow';

export function PrivacySection() {
  const navigation = useMainNavigation();
  const { defaultExpiryDays, isCrashReportingEnabled, updatePreferences } =
    usePreferences();

  return (
    <>
      <SectionLabel>{settingsText.privacySection}</SectionLabel>
      <Card>
        <ChoiceRow
          icon={Timer}
          iconColor="amber"
          title={settingsText.automaticDeletion}
          subtitle={settingsText.automaticDeletionSubtitle}
          explanation={settingsText.automaticDeletionExplanation}
          options={EXPIRY_DAY_OPTIONS}
          selectedOption={defaultExpiryDays}
          formatOption={settingsText.formatExpiry}
          onSelect={option => updatePreferences({ defaultExpiryDays: option })}
        />
        <Row
          icon={Ban}
          iconColor="darkGrey"
          title={contactsText.blockedPeople}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <Row
          icon={Server}
          iconColor="blue"
          title={settingsText.serverPrivacy}
          onPress={() => navigation.navigate('ServerPrivacy')}
        />
        <Row
          icon={Bug}
          title={settingsText.crashReports}
          subtitle={settingsText.crashReportsSubtitle}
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
