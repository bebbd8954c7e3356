import { appText } from '../i18n/app';
import { Screen, TabHeader } from '../ui';

export function SettingsScreen() {
  return (
    <Screen background="grouped" edges={['top']}>
      <TabHeader title={appText.settingsTab} />
    </Screen>
  );
}
