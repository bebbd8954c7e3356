import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { Card, Row } from '../../ui';
import { CodeCheckedPill } from './CodeCheckedPill';

/** Opens the code of a connection's current device. Renders nothing for a person without a known key. */
export function SafetyCodeCard({ userId }: { userId: string }) {
  const navigation = useMainNavigation();
  const identityPublicKey = useLiveQuery(
    ({ contacts, pinnedKeys }) => {
      const contact = contacts.getContact(userId);
      return contact?.state === 'unconfirmed'
        ? contact.identityPublicKey
        : pinnedKeys.getPinnedKey(userId);
    },
    [userId],
  );
  return identityPublicKey === null ? null : (
    <Card>
      <Row
        title={t('safetyCode.title')}
        icon={ShieldCheck}
        iconColor="teal"
        trailing={
          <CodeCheckedPill
            userId={userId}
            identityPublicKey={identityPublicKey}
          />
        }
        onPress={() =>
          navigation.navigate('SafetyCode', { userId, identityPublicKey })
        }
      />
    </Card>
  );
}
