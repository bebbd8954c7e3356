import type { MemberIdentity } from '@wardline/protocol';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { Button } from '../../ui';
import { useIsKeyChecked } from './useIsKeyChecked';

/** Opens the code of a new device that awaits the user's confirmation. */
export function CompareCodeButton({
  userId,
  identityPublicKey,
}: MemberIdentity) {
  const navigation = useMainNavigation();
  const isChecked = useIsKeyChecked({ userId, identityPublicKey });
  return (
    <Button
      variant="secondary"
      size="medium"
      icon={isChecked ? Check : ShieldCheck}
      label={isChecked ? t('safetyCode.checked') : t('safetyCode.compare')}
      onPress={() =>
        navigation.navigate('SafetyCode', { userId, identityPublicKey })
      }
    />
  );
}
