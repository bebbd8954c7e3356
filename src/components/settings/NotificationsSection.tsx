import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import { usePreferences } from '../../hooks/usePreferences';
import { settingsText } from '../../i18n/settings';
import { Card, Row, SectionLabel } from '../../ui';

export function NotificationsSection() {
  const { arePreviewsEnabled, updatePreferences } = usePreferences();
  return (
    <>
      <SectionLabel>{settingsText.notificationsSection}</SectionLabel>
      <Card>
        <Row
          icon={Bell}
          iconColor="red"
          title={settingsText.previews}
          subtitle={settingsText.previewsSubtitle}
          control="switch"
          isChecked={arePreviewsEnabled}
          onPress={() =>
            updatePreferences({ arePreviewsEnabled: !arePreviewsEnabled })
          }
        />
        <Row
          icon={Info}
          title={settingsText.alertLimitTitle}
          subtitle={settingsText.alertLimitBody}
        />
      </Card>
    </>
  );
}
