import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMuteStatus } from '../../hooks/useMuteStatus';
import { useSession } from '../../hooks/useServices';
import { muteText } from '../../i18n/chatInfo';
import { chatListText } from '../../i18n/chatList';
import { getChatTitle } from '../../i18n/names';
import { spacing } from '../../theme';
import { ActionSheet, AppText, type SheetAction } from '../../ui';
import { MuteSheet } from '../groups/MuteSheet';
import { saveOrShowError } from '../groups/saveOrShowError';
import { ChatAvatar } from './ChatAvatar';
import { useChatActions } from './useChatActions';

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
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const actions = useChatActions(conversationId);
  const muteStatus = useMuteStatus(conversationId);
  const { title, canMute } = useLiveQuery(
    session => ({
      title: getChatTitle(session, conversationId),
      canMute: session.conversations.isMember(conversationId),
    }),
    [conversationId],
  );
  const muteAction: SheetAction = muteStatus
    ? {
        label: muteText.unmute,
        subtitle: muteStatus,
        icon: Bell,
        onPress: () =>
          saveOrShowError(() => chatList.setMutedUntil(conversationId, 0)),
      }
    : {
        label: muteText.mute,
        icon: BellOff,
        onPress: () => setIsMuteSheetOpen(true),
      };

  return (
    <>
      <ActionSheet
        {...sheetProps}
        label={chatListText.actions}
        header={
          <View style={styles.header}>
            <ChatAvatar conversationId={conversationId} size={48} />
            <AppText
              role="heading"
              variant="title"
              align="left"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
        }
        actions={
          canMute
            ? [...actions, { ...muteAction, iconColor: 'amber' }]
            : actions
        }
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
});
