import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { MuteSheet } from '../chats/MuteSheet';
import { QuickAction } from '../chats/QuickAction';
import { useGroupStatus } from '../groups/useGroupStatus';

export function ChatQuickActions({
  conversationId,
}: {
  conversationId: string;
}) {
  const navigation = useMainNavigation();
  const session = useSession();
  const startCall = usePhoneCall();
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const isGroupMember = useGroupStatus(conversationId).isMember;
  const { peerId, phone, isMuted, canMute } = useLiveQuery(
    ({ conversations, contacts, chatList }) => {
      const conversation = conversations.getConversation(conversationId);
      const contact = conversation.peerId
        ? contacts.getContact(conversation.peerId)
        : undefined;
      return {
        peerId: conversation.peerId,
        // Call is omitted for an unconfirmed colleague, because it would reach the unconfirmed device.
        phone: contact?.state === 'accepted' ? contact.phone : null,
        isMuted: chatList.isMuted(conversationId),
        canMute: conversations.isMember(conversationId),
      };
    },
    [conversationId],
  );

  return (
    <View style={styles.actions}>
      {isMuted ? (
        <QuickAction
          label={t('mute.unmute')}
          icon={Bell}
          onPress={() =>
            saveOrShowError(() =>
              session.chatList.setMutedUntil(conversationId, 0),
            )
          }
        />
      ) : (
        canMute && (
          <QuickAction
            label={t('mute.mute')}
            icon={BellOff}
            onPress={() => setIsMuteSheetOpen(true)}
          />
        )
      )}
      {isGroupMember && (
        <QuickAction
          label={t('members.title')}
          icon={UserRoundSearch}
          onPress={() =>
            navigation.navigate('GroupMembers', { conversationId })
          }
        />
      )}
      {phone !== null && (
        <QuickAction
          label={t('contacts.call')}
          icon={Phone}
          onPress={() => startCall(phone)}
        />
      )}
      {peerId !== null && (
        <QuickAction
          label={t('chatInfo.profile')}
          icon={UserRound}
          onPress={() =>
            navigation.navigate('ColleagueProfile', { userId: peerId })
          }
        />
      )}
      <MuteSheet
        conversationId={conversationId}
        isOpen={isMuteSheetOpen}
        onClose={() => setIsMuteSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.cardMargin,
  },
});
