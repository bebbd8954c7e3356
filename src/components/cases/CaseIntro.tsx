import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { hasUnsentCaseCorrection } from '../../services/features/cases/caseCorrections';
import { SBAR_FIELDS } from '../../services/features/cases/caseForm';
import type { CaseRef } from '../../services/features/cases/caseStore';
import type { MessageRef } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Card, Chip, Notice } from '../../ui';
import { EntryGapNote } from '../gaps/EntryGapNote';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';
import { MessagePhotos } from '../photos/MessagePhotos';
import { CaseConclusions } from './CaseConclusions';
import { CaseCopyNotice } from './CaseCopyNotice';
import { CaseIdentity } from './CaseIdentity';
import { CaseSection } from './CaseSection';
import { CaseTags } from './CaseTags';
import { useCaseView } from './useCaseView';

interface CaseIntroProps extends CaseRef {
  onShowRevisions?: (caseMessage: MessageRef) => void;
}

/** The full view of a `case` message, at the start of its thread. */
export function CaseIntro({ onShowRevisions, ...caseRef }: CaseIntroProps) {
  const view = useCaseView(caseRef);
  const { status, caseMessage, authorId } = view;
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const authorName = useLiveQuery(
    session => session.names.getPersonName(authorId),
    [authorId],
  );
  const hasUnsentCorrection = useLiveQuery(
    ({ outbox }) =>
      !!caseMessage && hasUnsentCaseCorrection({ outbox }, caseMessage),
    [caseMessage],
  );
  return (
    <Card isPadded style={styles.card} testID="case-intro">
      <View style={styles.identity}>
        <CaseIdentity view={view} />
        {caseMessage && (
          <AppText variant="caption" tone="secondary">
            {caseMessage.messageId === view.caseId
              ? t('cases.byline', {
                  name: authorName,
                  time: dateFormatter.formatDateTime(
                    caseMessage.sentAt,
                    startOfTodayMs,
                  ),
                })
              : t('cases.sharedCopy', { name: authorName })}
          </AppText>
        )}
        {caseMessage && (
          <WarningNote
            text={describeWriteTime(caseMessage, dateFormatter.formatTime)}
          />
        )}
        {caseMessage && (
          <EntryGapNote
            message={caseMessage}
            label={t('gaps.detailsOutOfDate')}
          />
        )}
        {caseMessage?.edit && onShowRevisions && (
          <View style={styles.revisions}>
            <Chip
              icon={Pencil}
              label={t('cases.correction.byline', {
                time: dateFormatter.formatDateTime(
                  caseMessage.edit.editedAt,
                  startOfTodayMs,
                ),
              })}
              onPress={() => onShowRevisions(caseMessage)}
            />
          </View>
        )}
      </View>
      {hasUnsentCorrection && (
        <Notice tone="warning" text={t('cases.correction.unsent')} />
      )}
      {status === 'unsent' && (
        <Notice tone="warning" text={t('cases.unsentNote')} />
      )}
      {caseMessage?.sharedBy !== undefined && (
        <CaseCopyNotice sharedBy={caseMessage.sharedBy} />
      )}
      {!caseMessage && (
        <Notice
          text={
            status === 'deleted'
              ? t('cases.deletedNote')
              : t('cases.earlierNote')
          }
        />
      )}
      {(['question', ...SBAR_FIELDS] as const).map(field => (
        <CaseSection
          key={field}
          label={t(`cases.fields.${field}`)}
          text={caseMessage?.content.details[field]}
          mentionedUserIds={caseMessage?.mentionedUserIds}
        />
      ))}
      {caseMessage && caseMessage.content.photos.length > 0 && (
        <View style={styles.photos}>
          <MessagePhotos message={caseMessage} />
        </View>
      )}
      <CaseTags tags={caseMessage?.content.details.tags} />
      <CaseConclusions view={view} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md, marginBottom: spacing.xs },
  identity: { gap: spacing.xs },
  revisions: { alignItems: 'flex-start' },
  photos: { maxWidth: 240 },
});
