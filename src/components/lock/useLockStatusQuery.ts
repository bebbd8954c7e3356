import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';

/** Reads the keychain. `biometryKind` is null when the device has no face or fingerprint enrolled. */
export function useLockStatusQuery() {
  const { appLock, platform } = useServices();
  return useQuery({
    queryKey: ['lockStatus'],
    queryFn: async () => ({
      remainingAttemptCount: await appLock.getRemainingAttemptCount(),
      isBiometricUnlockEnabled: await appLock.isBiometricUnlockEnabled(),
      biometryKind: await platform.biometricStorage.getBiometryKind(),
    }),
  });
}
