import type { CaseDetails } from '@wardline/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listCorrectedFields } from '../../services/features/cases/caseCorrections';
import { getLatestRevisionTimes } from '../../services/messaging/model/messageContent';
import type {
  MessageEntry,
  NoticeEntry,
} from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../../theme';
import { AppText, PressableScale } from '../../ui';
import { CaseFieldList } from '../caseLabels/CaseFieldList';
import { MessageCaseLabel } from '../caseLabels/MessageCaseLabel';
import { ForwardLabel } from '../forwarding/ForwardLabel';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { describeNotice } from '../message/describeNotice';
import type { MessageHandlers } from '../message/messageHandlers';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { SystemLine } from './SystemLine';

interface CorrectionNoticeProps {
  entry: NoticeEntry;
  handlers: MessageHandlers;
}

/** A reader knows the patient by an earlier reference. */
function describeEarlierReferences(
  { patientReference }: CaseDetails,
  edit: MessageEntry['edit'],
): string | null {
  const references = new Set(
    edit?.earlierRevisions.flatMap(
      ({ details }) => details?.patientReference || [],
    ),
  );
  references.delete(patientReference);
  return references.size > 0
    ? t('cases.correction.earlierReferences', {
        references: [...references].join(' · '),
      })
    : null;
}

/** Shows the whole new text, because displaying it counts as reading the correction. A superseded one shows no text. */
export function CorrectionNotice({ entry, handlers }: CorrectionNoticeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { payloads } = useSession();
  const views = usePayloadViews();
  const { formatTime } = useDateFormatter();
  const { title, message } = useLiveQuery(
    session => ({
      title: describeNotice(entry, session, views),
      message: session.timelineReader.findCorrectedMessage(entry),
    }),
    [entry, views],
  );
  if (!message) {
    return <SystemLine entry={entry} />;
  }
  const { content, edit, forwardedFrom } = message;
  // A thread's root is not among the thread's rows.
  const isInSameTimeline = entry.caseId === message.caseId;
  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityHint={
          isInSameTimeline
            ? t('corrections.showMessageHint')
            : t('corrections.historyHint')
        }
        pressedScale={pressScales.card}
        onPress={() =>
          isInSameTimeline
            ? handlers.showMessage(message.messageId)
            : handlers.openSheet('revisions', message)
        }
        style={styles.card}
        testID="correction-notice"
      >
        <View style={styles.titleLine}>
          <View>
            <Pencil size={13} color={colors.accentText} />
          </View>
          <AppText variant="badge" tone="accent" style={styles.title}>
            {title}
          </AppText>
        </View>
        {forwardedFrom && <ForwardLabel origin={forwardedFrom} />}
        {content.kind === 'case' ? (
          <>
            {isInSameTimeline && <MessageCaseLabel messageRef={message} />}
            <CaseFieldList
              fields={listCorrectedFields(content.details, edit)}
            />
            <WarningNote
              text={describeEarlierReferences(content.details, edit)}
            />
          </>
        ) : (
          <AppText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {payloads.getPrimaryText(content)}
          </AppText>
        )}
        <WarningNote
          text={describeWriteTime(getLatestRevisionTimes(message), formatTime)}
        />
        <EntryGapNote message={message} />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { alignItems: 'center', paddingVertical: spacing.sm },
  card: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: colors.accentRing,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
}));
