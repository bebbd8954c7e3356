import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { showErrorToast } from '../../hooks/errorToasts';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row, SectionLabel } from '../../ui';
import { biometryIcons } from '../lock/biometryIcons';
import { useLockStatusQuery } from '../lock/useLockStatusQuery';

export function SecuritySection() {
  const { appLock } = useServices();
  const idleLockMinutes = useAppSelector(state => state.policy.idleLockMinutes);
  const navigation = useMainNavigation();
  const { data: lockStatus, refetch } = useLockStatusQuery();
  const disableBiometrics = useMutation({
    mutationFn: () => appLock.setBiometricUnlockEnabled(false),
    onError: showErrorToast,
    onSettled: () => refetch(),
  });

  return (
    <>
      <SectionLabel>{t('settings.securitySection')}</SectionLabel>
      <Card>
        <Row
          icon={KeyRound}
          iconColor="violet"
          title={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        {lockStatus?.biometryKind && (
          <Row
            icon={biometryIcons[lockStatus.biometryKind]}
            iconColor="teal"
            title={t(`lock.biometricUnlockLabels.${lockStatus.biometryKind}`)}
            control="switch"
            isChecked={lockStatus.isBiometricUnlockEnabled}
            onPress={() =>
              lockStatus.isBiometricUnlockEnabled
                ? disableBiometrics.mutate()
                : navigation.navigate('BiometricSetup')
            }
          />
        )}
        <Row
          icon={Lock}
          iconColor="green"
          title={t('settings.lockNow')}
          subtitle={t('settings.lockNowSubtitle', { count: idleLockMinutes })}
          hasChevron={false}
          onPress={appLock.lockApp}
        />
      </Card>
    </>
  );
}
