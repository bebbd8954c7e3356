import Phone from 'lucide-react-native/icons/phone';
import { useContactCall } from '../../hooks/useContactCall';
import { t } from '../../i18n';
import { Button } from '../../ui';

export function CallButton({ userId }: { userId: string }) {
  const call = useContactCall(userId);
  return (
    call && (
      <Button
        variant="inverted"
        size="small"
        icon={Phone}
        label={t('contacts.call')}
        aria-label={call.label}
        onPress={call.onPress}
      />
    )
  );
}
