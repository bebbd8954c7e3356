import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';

/** Returns a function that shows this device's safety code, and names the colleague who has yet to confirm it. */
export function useOwnSafetyCode() {
  const navigation = useMainNavigation();
  const { userId, identityPublicKey } = useSession().identity;
  return (confirmerId?: string) =>
    navigation.navigate('SafetyCode', {
      userId,
      identityPublicKey,
      confirmerId,
    });
}
