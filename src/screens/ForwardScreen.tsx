import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { ChatPicker } from '../components/chats/ChatPicker';
import { CopyConfirmation } from '../components/forwarding/CopyConfirmation';
import { useExcludedDestinationIds } from '../components/forwarding/useExcludedDestinationIds';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { getDefaultCaseNaming } from '../services/features/cases/getDefaultCaseNaming';
import { getMainTimeline } from '../services/messaging/model/refs';
import { spacing } from '../theme';
import { EmptyState, Screen, Sheet, StackHeader } from '../ui';

export function ForwardScreen({
  navigation,
  route: { params },
}: MainScreenProps<'Forward'>) {
  const session = useSession();
  const { forwarder, names } = session;
  const [destinationId, setDestinationId] = useState<string | null>(null);
  const message = useLiveQuery(
    session => session.forwarder.findReadableMessage(params),
    [params],
  );
  const excludedIds = [
    ...useExcludedDestinationIds(params),
    params.conversationId,
  ];
  const title = t('forwarding.confirmTitle', {
    chatTitle: destinationId ? names.getConversationTitle(destinationId) : '',
  });
  const closeSheet = () => setDestinationId(null);

  return (
    <Screen testID="forward-screen">
      <StackHeader
        title={t('forwarding.chooseChat')}
        onBack={navigation.goBack}
      />
      {message ? (
        <>
          <MessageCaseLabel messageRef={params} style={styles.caseLabel} />
          <ChatPicker excludedIds={excludedIds} onSelect={setDestinationId} />
        </>
      ) : (
        <EmptyState
          icon={MessageCircleOff}
          title={t('forwarding.unavailableTitle')}
          body={t('forwarding.unavailableBody')}
        />
      )}
      <Sheet
        isOpen={!!message && !!destinationId}
        onClose={closeSheet}
        label={title}
        title={title}
        background="grouped"
        isPadded
      >
        {message && destinationId ? (
          <CopyConfirmation
            key={destinationId}
            message={message}
            conversationId={destinationId}
            initialNaming={getDefaultCaseNaming(
              session,
              message,
              destinationId,
            )}
            submitLabel={t('forwarding.forward')}
            queueCopy={naming =>
              forwarder.forwardMessage(
                message,
                getMainTimeline(destinationId),
                naming,
              )
            }
            onDidQueue={() => {
              closeSheet();
              if (navigation.isFocused()) {
                navigation.goBack();
              }
            }}
            onCancel={closeSheet}
          />
        ) : null}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caseLabel: {
    paddingHorizontal: spacing.listMargin,
    paddingBottom: spacing.sm,
  },
});
