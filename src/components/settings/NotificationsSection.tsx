import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import { t } from '../../i18n';
import { Card, Row, SectionLabel } from '../../ui';
import { usePreferences } from './usePreferences';

export function NotificationsSection() {
  const { arePreviewsEnabled, updatePreferences } = usePreferences();
  return (
    <>
      <SectionLabel>{t('settings.notificationsSection')}</SectionLabel>
      <Card>
        <Row
          icon={Bell}
          iconColor="red"
          title={t('settings.previews')}
          subtitle={t('settings.previewsSubtitle')}
          control="switch"
          isChecked={arePreviewsEnabled}
          onPress={() =>
            updatePreferences({ arePreviewsEnabled: !arePreviewsEnabled })
          }
        />
        <Row
          icon={Info}
          title={t('settings.alertLimitTitle')}
          subtitle={t('settings.alertLimitBody')}
        />
      </Card>
    </>
  );
}
