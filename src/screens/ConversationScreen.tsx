import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AvailabilityNotice } from '../components/availability/AvailabilityNotice';
import { Composer } from '../components/composer/Composer';
import { DraftsBar } from '../components/composer/DraftsBar';
import { ReadOnlyBar } from '../components/composer/ReadOnlyBar';
import { ReadOnlyDraft } from '../components/composer/ReadOnlyDraft';
import { ConversationBars } from '../components/conversation/ConversationBars';
import { ConversationHeader } from '../components/conversation/ConversationHeader';
import { MessageList } from '../components/conversation/MessageList';
import { PendingRemovalNotice } from '../components/conversation/PendingRemovalNotice';
import { RecipientNotice } from '../components/conversation/RecipientNotice';
import { StateReviewBar } from '../components/conversation/StateReviewBar';
import { useMessageHandlers } from '../components/conversation/useMessageHandlers';
import { GroupApprovalBar } from '../components/groups/GroupApprovalBar';
import { FailureSheet } from '../components/message/FailureSheet';
import { MessageMenu } from '../components/message/MessageMenu';
import { MessageSheets } from '../components/message/MessageSheets';
import { SelectionBar } from '../components/recordExport/SelectionBar';
import {
  MessageSelectionContext,
  useMessageSelection,
} from '../components/recordExport/useMessageSelection';
import {
  ConversationSearch,
  type SearchMode,
} from '../components/search/ConversationSearch';
import { getResultParams } from '../components/search/getResultParams';
import { ProposalsBar } from '../components/teachingLibrary/LibraryLinks';
import { TeamChoiceNotice } from '../components/teams/TeamChoiceNotice';
import { UrgentBanners } from '../components/urgency/UrgentBanners';
import { useStopAudioOnBlur } from '../components/voiceNotes/useStopAudioOnBlur';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import type { MainScreenProps } from '../navigation/routes/types';
import { getReadOnlyReason } from '../services/messaging/conversations/sendRestriction';
import { getTimelineId } from '../services/messaging/model/refs';
import type {
  MessageEntry,
  TimelineRef,
} from '../services/messaging/model/types';
import { INTRO_ROW_KEY } from '../services/messaging/timelineView/timelineRows';
import { CompactTextScope, Screen } from '../ui';

type ConversationScreenProps = MainScreenProps<'Conversation'>;

export function ConversationScreen(props: ConversationScreenProps) {
  const { conversationId, caseId = null } = props.route.params;
  const timeline = useMemo(
    () => ({ conversationId, caseId }),
    [caseId, conversationId],
  );
  // `navigate` can give this route another conversation's params. No state may carry over to that conversation.
  return (
    <TimelineScreen
      key={getTimelineId(timeline)}
      {...props}
      timeline={timeline}
    />
  );
}

function TimelineScreen({
  navigation,
  route: { params },
  timeline,
}: ConversationScreenProps & { timeline: TimelineRef }) {
  const { conversationId } = timeline;
  const isMainTimeline = timeline.caseId === null;
  const { delivery, scheduler, chatList } = useSession();
  const [searchMode, setSearchMode] = useState<SearchMode>('closed');
  const { peerId, restriction, isConnected } = useLiveQuery(
    ({ conversations, composer, connection }) => ({
      peerId: conversations.getConversation(conversationId).peerId,
      restriction: composer.getContentRestriction(conversationId),
      isConnected: connection.isConnected(),
    }),
    [conversationId],
  );
  const readOnlyReason = getReadOnlyReason(restriction);
  const { selection, startSelection } = useMessageSelection(
    params.exportedMessageIds,
  );
  const {
    handlers,
    listRef,
    composerRef,
    menuTarget,
    sheetTarget,
    failedMessageRef,
    closeMenu,
    closeSheet,
    closeFailureSheet,
  } = useMessageHandlers(
    timeline,
    readOnlyReason === null || readOnlyReason === 'announcements_only',
    startSelection,
  );
  const { showMessage } = handlers;

  useStopAudioOnBlur();

  useEffect(() => {
    if (isConnected) {
      scheduler.runInBackground(() => delivery.refreshReceipts(conversationId));
    }
  }, [conversationId, delivery, isConnected, scheduler]);

  useEffect(() => {
    scheduler.runInBackground(() =>
      chatList.setFlag(conversationId, 'markedUnread', false),
    );
  }, [chatList, conversationId, scheduler]);

  // Each navigation makes a new `params` object, so the same message can be shown twice.
  useEffect(() => {
    if (params.messageId) {
      showMessage(params.messageId);
    }
  }, [params, showMessage]);

  const searchTarget = useMemo(
    () =>
      params.searchTerms && {
        rowKey: params.messageId ?? INTRO_ROW_KEY,
        terms: params.searchTerms,
      },
    [params],
  );

  function showSearchResult(
    message: MessageEntry,
    searchTerms: readonly string[],
  ): void {
    const resultParams = getResultParams(message, searchTerms);
    if (resultParams.caseId === timeline.caseId) {
      navigation.setParams(resultParams);
    } else {
      navigation.push('Conversation', resultParams);
    }
  }

  function changeSearchMode(mode: SearchMode): void {
    setSearchMode(mode);
    if (mode === 'closed') {
      navigation.setParams({ messageId: undefined, searchTerms: undefined });
    }
  }

  return (
    <Screen testID="conversation-screen">
      {/* No other banner announces this conversation's urgent messages, and the keyboard would hide them below the results. */}
      {searchMode === 'results' && (
        <UrgentBanners
          conversationId={conversationId}
          onShowMessage={messageId => {
            setSearchMode('closed');
            navigation.setParams({ messageId });
          }}
        />
      )}
      {searchMode === 'closed' ? (
        <ConversationHeader
          timeline={timeline}
          onBack={navigation.goBack}
          onTitlePress={() =>
            navigation.navigate('ChatInfo', { conversationId })
          }
          onSearch={isMainTimeline ? () => setSearchMode('results') : undefined}
        />
      ) : (
        <ConversationSearch
          conversationId={conversationId}
          mode={searchMode}
          onModeChange={changeSearchMode}
          onShowMessage={showSearchResult}
        />
      )}
      {/* The list is unmounted under search results, so that nothing is marked as read unseen. */}
      {searchMode !== 'results' && (
        <CompactTextScope>
          <KeyboardAvoidingView
            behavior="padding"
            automaticOffset
            style={styles.body}
          >
            <ConversationBars timeline={timeline} onShowMessage={showMessage} />

            <MessageSelectionContext value={selection}>
              <MessageList
                ref={listRef}
                timeline={timeline}
                initialMessageId={params.messageId}
                searchTarget={searchTarget}
                menuMessageId={menuTarget?.row.message.messageId}
                handlers={handlers}
              />
            </MessageSelectionContext>

            {/* Notices above the composer. */}
            <GroupApprovalBar conversationId={conversationId} />
            {isMainTimeline && <ProposalsBar conversationId={conversationId} />}
            {isMainTimeline && peerId === null && (
              <TeamChoiceNotice conversationId={conversationId} />
            )}
            {isMainTimeline && (
              <StateReviewBar conversationId={conversationId} />
            )}
            {peerId !== null && !restriction && (
              <AvailabilityNotice userId={peerId} />
            )}
            {restriction === 'recipient_unconfirmed' &&
              (peerId === null ? (
                <PendingRemovalNotice conversationId={conversationId} />
              ) : (
                <RecipientNotice peerId={peerId} />
              ))}
            <DraftsBar
              timeline={timeline}
              onOpenCorrection={ref => handlers.openSheet('correction', ref)}
            />

            {selection ? (
              <SelectionBar timeline={timeline} selection={selection} />
            ) : readOnlyReason ? (
              <>
                <ReadOnlyDraft timeline={timeline} />
                <ReadOnlyBar
                  reason={readOnlyReason}
                  conversationId={conversationId}
                />
              </>
            ) : (
              <Composer
                ref={composerRef}
                timeline={timeline}
                onDidSend={() => listRef.current?.showSentMessage()}
              />
            )}
          </KeyboardAvoidingView>
        </CompactTextScope>
      )}
      {menuTarget && (
        <MessageMenu
          target={menuTarget}
          handlers={handlers}
          onDidClose={closeMenu}
        />
      )}
      <MessageSheets
        target={sheetTarget}
        canSend={handlers.canSend}
        onClose={closeSheet}
      />
      <FailureSheet
        messageRef={failedMessageRef}
        canSend={handlers.canSend}
        onClose={closeFailureSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
