import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices, useSession } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/errors';
import { settingsText } from '../../i18n/settings';
import { countUnsentMessages } from '../../services/messaging/outbox/countUnsentMessages';
import { Card, Row, SectionLabel, showToast, useConfirmation } from '../../ui';

export function AccountSection() {
  const { sessionManager } = useServices();
  const { outbox } = useSession();
  const requestConfirmation = useConfirmation();
  const isActive = useAppSelector(state => state.session.phase === 'active');
  const accountDeletion = useMutation({
    mutationFn: sessionManager.deleteAccount,
    onError: error =>
      showToast({
        tone: 'error',
        title: settingsText.wipeLinkedDataFailed,
        text: getErrorText(error),
      }),
  });

  function getUnsentWarning(): string | undefined {
    const messageCount = countUnsentMessages(outbox);
    return messageCount > 0
      ? settingsText.formatUnsentWarning(messageCount)
      : undefined;
  }

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: settingsText.signOutTitle,
      body: settingsText.signOutBody,
      warning: getUnsentWarning(),
      confirmLabel: settingsText.signOutConfirm,
      icon: LogOut,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.signOut('signed_out');
    }
  }

  async function confirmAccountDeletion() {
    const isConfirmed = await requestConfirmation({
      title: settingsText.wipeLinkedDataTitle,
      body: settingsText.wipeLinkedDataBody,
      warning: getUnsentWarning(),
      confirmLabel: settingsText.wipeLinkedDataConfirm,
      icon: Trash,
      isDestructive: true,
    });
    if (isConfirmed) {
      accountDeletion.mutate();
    }
  }

  return (
    <>
      <SectionLabel>{settingsText.accountSection}</SectionLabel>
      <Card>
        <Row
          icon={LogOut}
          title={settingsText.signOut}
          isDestructive
          isDisabled={accountDeletion.isPending}
          onPress={confirmSignOut}
        />
        {isActive && (
          <Row
            icon={Trash}
            title={settingsText.wipeLinkedData}
            subtitle={settingsText.wipeLinkedDataSubtitle}
            isDestructive
            isLoading={accountDeletion.isPending}
            onPress={confirmAccountDeletion}
          />
        )}
      </Card>
    </>
  );
}
