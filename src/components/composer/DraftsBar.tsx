import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { getDraftId } from '../../services/messaging/drafts/draftIndex';
import type {
  MessageRef,
  TimelineRef,
} from '../../services/messaging/model/types';
import { Chip, ChipRow } from '../../ui';
import {
  type DraftSummary,
  listDraftSummaries,
} from '../chats/listDraftSummaries';
import { isContentKind } from '../payloads/contentForm';
import type { PayloadViews } from '../payloads/payloadView';
import { usePayloadViews } from '../payloads/usePayloadViews';

interface DraftsBarProps {
  timeline: TimelineRef;
  onOpenCorrection: (messageRef: MessageRef) => void;
}

function isInComposer(
  views: PayloadViews,
  kind: DraftSummary['kind'],
): boolean {
  return kind === 'reply' || (isContentKind(kind) && !views[kind].form);
}

/** Links to the drafts that the composer does not show. A thread lists only its own. */
export function DraftsBar({ timeline, onOpenCorrection }: DraftsBarProps) {
  const { conversationId } = timeline;
  const navigation = useMainNavigation();
  const views = usePayloadViews();
  const summaries = useLiveQuery(
    session =>
      listDraftSummaries(session, views, timeline.conversationId).filter(
        ({ kind, draftRef }) =>
          draftRef.caseId === timeline.caseId
            ? !isInComposer(views, kind)
            : timeline.caseId === null,
      ),
    [timeline, views],
  );

  function openDraft({ kind, draftRef }: DraftSummary): void {
    const { caseId, sourceMessageId } = draftRef;
    if (isContentKind(kind) && views[kind].form) {
      navigation.navigate('ContentForm', {
        kind,
        timeline: { conversationId, caseId },
      });
    } else if (kind === 'teachingCase' && caseId) {
      navigation.navigate('TeachingCaseReview', { conversationId, caseId });
    } else if (kind === 'secondOpinion' && caseId) {
      navigation.navigate('SecondOpinionRecipient', { conversationId, caseId });
    } else if (
      sourceMessageId &&
      (kind === 'taskNote' || kind === 'declineReason')
    ) {
      navigation.push(kind === 'taskNote' ? 'Task' : 'Handover', {
        conversationId,
        messageId: sourceMessageId,
      });
    } else if (sourceMessageId && caseId === timeline.caseId) {
      onOpenCorrection({ conversationId, messageId: sourceMessageId });
    } else {
      navigation.push('Conversation', { conversationId, caseId });
    }
  }

  return (
    summaries.length > 0 && (
      <ChipRow label={t('drafts.listLabel')} role="group">
        {summaries.map(summary => (
          <View key={getDraftId(summary.draftRef)} style={styles.chip}>
            <Chip
              icon={PenLine}
              label={`${summary.label} ${summary.text}`}
              onPress={() => openDraft(summary)}
            />
          </View>
        ))}
      </ChipRow>
    )
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: 280 } });
