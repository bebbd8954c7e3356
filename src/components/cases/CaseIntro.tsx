import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { SBAR_FIELDS } from '../../services/features/cases/caseForm';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { spacing } from '../../theme';
import { AppText, Card, Notice } from '../../ui';
import { WarningNote } from '../message/WarningNote';
import { describeWriteTime } from '../message/writeTime';
import { MessagePhotos } from '../photos/MessagePhotos';
import { CaseConclusions } from './CaseConclusions';
import { CaseIdentity } from './CaseIdentity';
import { CaseSection } from './CaseSection';
import { CaseTags } from './CaseTags';
import { useCaseView } from './useCaseView';

/** The full view of a `case` message, at the start of its thread. */
export function CaseIntro(caseRef: CaseRef) {
  const view = useCaseView(caseRef);
  const { status, caseMessage, authorId } = view;
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const authorName = useLiveQuery(
    session => session.names.getPersonName(authorId),
    [authorId],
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
      </View>
      {status === 'unsent' && (
        <Notice tone="warning" text={t('cases.unsentNote')} />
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
  photos: { maxWidth: 240 },
});
