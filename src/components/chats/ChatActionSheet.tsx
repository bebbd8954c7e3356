import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ActionSheet, AppText } from '../../ui';
import { ChatAvatar } from './ChatAvatar';
import { MuteSheet } from './MuteSheet';
import { QuickAction } from './QuickAction';
import { type ChatRowAction, useChatActions } from './useChatActions';
import { useDeleteChatAction } from './useDeleteChatAction';
import { useMuteStatus } from './useMuteStatus';

interface ChatActionSheetProps {
  conversationId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ChatActionSheet({
  conversationId,
  ...sheetProps
}: ChatActionSheetProps) {
  const { chatList } = useSession();
  const navigation = useMainNavigation();
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const actions = useChatActions(conversationId);
  const deleteAction = useDeleteChatAction(conversationId);
  const muteStatus = useMuteStatus(conversationId);
  const { title, canMute } = useLiveQuery(
    session => ({
      title: session.names.getConversationTitle(conversationId),
      canMute: session.conversations.isMember(conversationId),
    }),
    [conversationId],
  );
  const muteAction: ChatRowAction = muteStatus
    ? {
        label: t('mute.unmute'),
        icon: Bell,
        onPress: () =>
          saveOrShowError(() => chatList.setMutedUntil(conversationId, 0)),
      }
    : {
        label: t('mute.mute'),
        icon: BellOff,
        onPress: () => setIsMuteSheetOpen(true),
      };

  return (
    <>
      <ActionSheet
        {...sheetProps}
        label={t('chatList.actions')}
        header={
          <>
            <View style={styles.header}>
              <ChatAvatar conversationId={conversationId} size={48} />
              <View style={styles.title}>
                <AppText
                  role="heading"
                  variant="title"
                  align="left"
                  numberOfLines={2}
                >
                  {title}
                </AppText>
                {muteStatus ? (
                  <AppText variant="secondary" tone="secondary">
                    {muteStatus}
                  </AppText>
                ) : null}
              </View>
            </View>
            <View style={styles.quickActions}>
              {(canMute ? [...actions, muteAction] : actions).map(
                ({ label, icon, onPress }) => (
                  <QuickAction
                    key={label}
                    label={label}
                    icon={icon}
                    onPress={() => {
                      sheetProps.onClose();
                      onPress();
                    }}
                  />
                ),
              )}
            </View>
          </>
        }
        actions={[
          {
            label: t('chatInfo.title'),
            icon: Info,
            iconColor: 'blue',
            onPress: () => navigation.navigate('ChatInfo', { conversationId }),
          },
          ...(deleteAction ? [deleteAction] : []),
        ]}
      />
      <MuteSheet
        conversationId={conversationId}
        isOpen={isMuteSheetOpen}
        onClose={() => setIsMuteSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.formMargin,
  },
  title: { flex: 1 },
  quickActions: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
