import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { showErrorToast } from '../../hooks/errorToasts';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row, SectionLabel } from '../../ui';
import { usePreferences } from './usePreferences';

export function NotificationsSection() {
  const { links } = useServices().platform;
  const {
    arePreviewsEnabled,
    areSystemPreviewsEnabled,
    areInAppSoundsEnabled,
    updatePreferences,
  } = usePreferences();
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
            updatePreferences({
              arePreviewsEnabled: !arePreviewsEnabled,
              areSystemPreviewsEnabled: false,
            })
          }
        />
        {arePreviewsEnabled && (
          <Row
            icon={Eye}
            iconColor="teal"
            title={t('notifications.systemPreviews')}
            subtitle={t('notifications.systemPreviewsSubtitle')}
            control="switch"
            isChecked={areSystemPreviewsEnabled}
            onPress={() =>
              updatePreferences({
                areSystemPreviewsEnabled: !areSystemPreviewsEnabled,
              })
            }
          />
        )}
        <Row
          icon={Volume2}
          iconColor="violet"
          title={t('notifications.inAppSounds')}
          subtitle={t('notifications.inAppSoundsSubtitle')}
          control="switch"
          isChecked={areInAppSoundsEnabled}
          onPress={() =>
            updatePreferences({ areInAppSoundsEnabled: !areInAppSoundsEnabled })
          }
        />
        <Row
          icon={Smartphone}
          iconColor="blue"
          title={t('notifications.systemSettings')}
          subtitle={t('notifications.systemSettingsSubtitle')}
          onPress={() => void links.openAppSettings().catch(showErrorToast)}
        />
      </Card>
    </>
  );
}
