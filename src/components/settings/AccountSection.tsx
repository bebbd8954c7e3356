import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useAppSelector } from '../../hooks/useAppSelector';
import { StyleSheet } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useServices, useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import {
  getGroupStatus,
  listManagedGroupIds,
} from '../../services/features/groups/groupMembers';
import { countUnsentMessages } from '../../services/messaging/outbox/countUnsentMessages';
import { spacing } from '../../theme';
import { Card, Notice, Row, SectionLabel, useConfirmation } from '../../ui';

export function AccountSection() {
  const { sessionManager } = useServices();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const isActive = !useIsReadOnly();
  const navigation = useMainNavigation();
  const isTransferring = useAppSelector(
    ({ transfer: { step } }) => step.kind !== 'idle' && step.kind !== 'aborted',
  );
  const accountDeletion = useMutation({
    mutationFn: sessionManager.deleteAccount,
  });

  function getWarning(): string | undefined {
    const messageCount = countUnsentMessages(session.outbox);
    const communityTitles = listManagedGroupIds(session)
      .filter(session.conversations.isCommunity)
      .filter(id => getGroupStatus(session, id).successorId)
      .map(id => session.names.getConversationTitle(id));
    return (
      [
        messageCount > 0 &&
          t('settings.unsentWarning', { count: messageCount }),
        isActive &&
          communityTitles.length > 0 &&
          t('settings.onlyAdminWarning', {
            titles: communityTitles.join(t('lists.separator')),
          }),
      ]
        .filter(Boolean)
        .join('\n') || undefined
    );
  }

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      body: t('settings.signOutBody'),
      warning: getWarning(),
      confirmLabel: t('settings.signOutConfirm'),
      icon: LogOut,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sessionManager.signOut('signed_out');
    }
  }

  async function confirmAccountDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.wipeLinkedDataTitle'),
      body: t('settings.wipeLinkedDataBody'),
      warning: getWarning(),
      confirmLabel: t('settings.wipeLinkedDataConfirm'),
      icon: Trash,
      isDestructive: true,
    });
    if (isConfirmed) {
      accountDeletion.mutate();
    }
  }

  return (
    <>
      <SectionLabel>{t('settings.accountSection')}</SectionLabel>
      {accountDeletion.error && (
        <Notice
          tone="danger"
          title={t('settings.wipeLinkedDataFailed')}
          text={getErrorText(accountDeletion.error)}
          style={styles.error}
        />
      )}
      <Card>
        {isActive && (
          <Row
            icon={Smartphone}
            iconColor="blue"
            title={t('transfer.title')}
            subtitle={t(
              isTransferring
                ? 'transfer.rowInProgress'
                : 'transfer.rowSubtitle',
            )}
            onPress={() => navigation.navigate('TransferSource')}
          />
        )}
        <Row
          icon={LogOut}
          title={t('settings.signOut')}
          isDestructive
          isDisabled={accountDeletion.isPending}
          onPress={confirmSignOut}
        />
        {isActive && (
          <Row
            icon={Trash}
            title={t('settings.wipeLinkedData')}
            subtitle={t('settings.wipeLinkedDataSubtitle')}
            isDestructive
            isLoading={accountDeletion.isPending}
            onPress={confirmAccountDeletion}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.cardMargin, marginBottom: spacing.sm },
});
