import BookUser from 'lucide-react-native/icons/book-user';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, EmptyState, Row, useTabBarInset } from '../../ui';
import { DiscoverRow } from '../contacts/DiscoverRow';
import { PendingConfirmationsNotice } from '../contacts/PendingConfirmationsNotice';

interface EmptyChatsProps {
  notices: ReactNode;
  onInvite: () => void;
}

export function EmptyChats({ notices, onInvite }: EmptyChatsProps) {
  const navigation = useMainNavigation();
  const paddingBottom = useTabBarInset();
  const isReadOnly = useIsReadOnly();
  const hasColleagues = useLiveQuery(
    ({ contacts }) =>
      contacts.listContacts().some(({ state }) => state === 'accepted'),
    [],
  );
  const inviteAction = { label: t('invites.invite'), onPress: onInvite };
  const content = hasColleagues
    ? {
        body: t('chats.emptyBodyWithColleagues'),
        action: {
          label: t('chats.startChat'),
          onPress: () => navigation.navigate('NewChat'),
        },
        secondaryAction: inviteAction,
      }
    : {
        body: t('chats.emptyBody'),
        action: inviteAction,
        secondaryAction: {
          label: t('invites.redeem'),
          onPress: () => navigation.navigate('RedeemInvite'),
        },
      };

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <PendingConfirmationsNotice />
      {notices}
      <EmptyState
        icon={MessagesSquare}
        title={t('chats.emptyTitle')}
        {...(isReadOnly ? { body: t('app.replacedBanner') } : content)}
        style={styles.emptyState}
      />
      {!isReadOnly && (
        <Card>
          <DiscoverRow />
          <Row
            title={t('directory.browse')}
            icon={BookUser}
            iconColor="blue"
            onPress={() =>
              navigation.navigate('Tabs', {
                screen: 'Contacts',
                params: { isBrowsing: true },
              })
            }
          />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  emptyState: { paddingVertical: spacing.lg },
});
