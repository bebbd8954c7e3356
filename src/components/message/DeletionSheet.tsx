import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { commonText } from '../../i18n/common';
import { deletionText } from '../../i18n/messageActions';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AppText, Button, Card, Row, Sheet } from '../../ui';

const SCOPE_ROWS = {
  everyone: {
    title: deletionText.forEveryone,
    subtitle: deletionText.forEveryoneSubtitle,
    icon: UsersRound,
  },
  device: {
    title: deletionText.forMe,
    subtitle: deletionText.forMeSubtitle,
    icon: Trash,
  },
};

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
      label={deletionText.title}
      title={deletionText.title}
      background="grouped"
      isPadded
    >
      <AppText variant="secondary" tone="secondary" align="center">
        {deletionText.irreversible}
      </AppText>
      <Card hasMargin={false}>
        {message &&
          scopes.map(scope => (
            <Row
              key={scope}
              {...SCOPE_ROWS[scope]}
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
      <Button variant="secondary" label={commonText.cancel} onPress={onClose} />
    </Sheet>
  );
}
