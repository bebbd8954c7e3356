import { StyleSheet, View } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { SourceChangeNotice } from '../../services/messaging/forwarding/copyLinks';
import type { MessageRef } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Chip, ChipRow, Notice } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';

interface SourceChangeCardProps {
  conversationId: string;
  notice: SourceChangeNotice;
  canSend: boolean;
  onOpenSheet: (kind: 'correction' | 'deletion', copy: MessageRef) => void;
}

/** Null once the copy has been corrected or deleted. */
function findOutdatedCopy({ forwarder }: ScreenSession, ref: MessageRef) {
  const copy = forwarder.findReadableMessage(ref);
  const change = copy && forwarder.findSourceChange(copy);
  const sourceRef = forwarder.getCopySource(ref)?.source;
  return change
    ? {
        copy,
        change,
        source: sourceRef && forwarder.findReadableMessage(sourceRef),
        isVerbatim: forwarder.isVerbatimCopy(copy),
        correction: forwarder.findCopyCorrection(copy),
      }
    : null;
}

/** Tells the forwarder that a copy's source has changed, and offers to correct or delete the copy. */
export function SourceChangeCard({
  conversationId,
  notice,
  canSend,
  onOpenSheet,
}: SourceChangeCardProps) {
  const { composer } = useSession();
  const navigation = useMainNavigation();
  const views = usePayloadViews();
  const outdated = useLiveQuery(
    session =>
      findOutdatedCopy(session, {
        conversationId,
        messageId: notice.copyMessageId,
      }),
    [conversationId, notice],
  );
  if (!outdated) {
    return (
      <AppText
        variant="quote"
        tone="secondary"
        align="center"
        style={styles.row}
      >
        {t(`forwarding.changeTitles.${notice.change}`)}
      </AppText>
    );
  }
  const { copy, change, source, correction, isVerbatim } = outdated;
  const caseName = correction?.forwardedFrom.caseName;
  const lines = [
    t('forwarding.copyText', {
      text: getMessagePreview(views, { content: copy.content }),
    }),
    correction &&
      t('forwarding.sourceText', {
        text:
          change === 'renamed' && caseName
            ? formatCaseLabel(caseName)
            : correction.text,
      }),
  ];
  // The text of any other copy is the user's own, so they correct it by hand.
  const canCorrect = !!correction || (change === 'corrected' && !isVerbatim);
  return (
    <View style={styles.row} testID="source-change-notice">
      <Notice
        tone="warning"
        title={t(`forwarding.changeTitles.${change}`)}
        text={lines.filter(Boolean).join('\n\n')}
      />
      <ChipRow label={t('forwarding.copyActions')} role="group" isWrapping>
        {canSend && canCorrect && (
          <Chip
            label={t('forwarding.correctCopy')}
            onPress={() =>
              correction
                ? saveOrShowError(() =>
                    composer.sendAction(conversationId, correction),
                  )
                : onOpenSheet('correction', copy)
            }
          />
        )}
        {canSend && (
          <Chip
            label={t('forwarding.deleteCopy')}
            onPress={() => onOpenSheet('deletion', copy)}
          />
        )}
        {source && (
          <Chip
            label={t('forwarding.showOriginal')}
            onPress={() =>
              navigation.push('Conversation', {
                conversationId: source.conversationId,
                caseId: source.caseId,
                messageId: source.messageId,
              })
            }
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '86%', alignSelf: 'center', paddingVertical: spacing.sm },
});
