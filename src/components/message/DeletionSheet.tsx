import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AppText, Button, Card, Row, Sheet } from '../../ui';

const SCOPE_ICONS = { everyone: UsersRound, device: Trash };

interface DeletionSheetProps {
  /** Undefined closes the sheet. */
  message: MessageEntry | undefined;
  onClose: () => void;
}

export function DeletionSheet({ message, onClose }: DeletionSheetProps) {
  const session = useSession();
  const scopes = useLiveQuery(
    services =>
      message ? services.messageDeletion.listDeletionScopes(message) : [],
    [message],
  );
  return (
    <Sheet
      isOpen={!!message}
      onClose={onClose}
      label={t('message.deletion.title')}
      title={t('message.deletion.title')}
      background="grouped"
      isPadded
    >
      <AppText variant="secondary" tone="secondary" align="center">
        {t('message.deletion.irreversible')}
      </AppText>
      <Card hasMargin={false}>
        {message &&
          scopes.map(scope => (
            <Row
              key={scope}
              title={t(`message.deletion.scopes.${scope}.title`)}
              subtitle={t(`message.deletion.scopes.${scope}.subtitle`)}
              icon={SCOPE_ICONS[scope]}
              isDestructive
              hasChevron={false}
              onPress={() => {
                onClose();
                saveOrShowError(() =>
                  scope === 'everyone'
                    ? session.messageDeletion.deleteForEveryone(message)
                    : session.messageDeletion.deleteForMe(message),
                );
              }}
            />
          ))}
      </Card>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
