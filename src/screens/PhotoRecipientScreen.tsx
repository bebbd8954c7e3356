import { StyleSheet } from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { ChatPicker } from '../components/chats/ChatPicker';
import { useExcludedDestinationIds } from '../components/forwarding/useExcludedDestinationIds';
import { usePhotoMessageFlow } from '../components/photos/usePhotoMessageFlow';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { getMainTimeline } from '../services/messaging/model/refs';
import { spacing } from '../theme';
import { Screen, StackHeader } from '../ui';

/**
 * Sends vault photos to a conversation after a review, and then opens that conversation, which shows its delivery
 * state.
 */
export function PhotoRecipientScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoRecipient'>) {
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const excludedIds = useExcludedDestinationIds(route.params.photoRefs[0]);
  const reviewPhoto = (conversationId: string) =>
    openPhotoMessageFlow(
      getMainTimeline(conversationId),
      { vaultRefs: route.params.photoRefs },
      {
        onDidSubmit() {
          navigation.popToTop();
          navigation.push('Conversation', { conversationId });
        },
      },
    );
  return (
    <Screen testID="photo-recipient-screen">
      <StackHeader
        title={t('photoViewer.sendToChat')}
        onBack={navigation.goBack}
      />
      <MessageCaseLabel
        messageRef={route.params.photoRefs[0]}
        style={styles.caseLabel}
      />
      <MessageCaseLabel
        messageRef={route.params.photoRefs[0]}
        formatText={() => t('forwarding.photoOrigin')}
        weight="400"
        tone="secondary"
        style={styles.caseLabel}
      />
      <ChatPicker excludedIds={excludedIds} onSelect={reviewPhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caseLabel: {
    paddingHorizontal: spacing.listMargin,
    paddingBottom: spacing.sm,
  },
});
