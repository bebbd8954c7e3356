import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ScrollView, View } from 'react-native';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText, Button, IconCircle } from '../../ui';

interface PermissionDeniedProps {
  source: 'camera' | 'gallery';
  onClose: () => void;
}

export function PermissionDenied({ source, onClose }: PermissionDeniedProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { platform, scheduler } = useSession();

  // Closes too, so that this page does not still claim a denial after the user has granted access.
  function openSettings(): void {
    scheduler.runInBackground(() => platform.links.openAppSettings());
    onClose();
  }

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.explanation}>
        <IconCircle
          icon={source === 'camera' ? CameraOff : ImageOff}
          size={84}
          iconSize={36}
          color={colors.accentText}
          backgroundColor={colors.accentTint}
        />
        <AppText role="heading" variant="heroTitle" align="center">
          {t(`permissions.${source}.title`)}
        </AppText>
        <AppText tone="secondary" align="center">
          {t(`permissions.${source}.body`)}
        </AppText>
      </View>
      <Button label={t('permissions.openSettings')} onPress={openSettings} />
      <Button
        variant="text"
        label={t('permissions.notNow')}
        onPress={onClose}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  page: { flexGrow: 1, gap: 10, padding: spacing.formMargin },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
}));
