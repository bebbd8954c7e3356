import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { CaseRef } from '../../services/features/cases/caseStore';
import type { CaseView } from '../../services/features/cases/caseView';
import { listPhotos } from '../../services/features/photos/photoDefinitions';
import type { MessageEntry } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText } from '../../ui';
import { useIsStateOutOfDate } from '../gaps/useIsStateOutOfDate';
import { MessagePhotos } from '../photos/MessagePhotos';
import { CaseConclusions } from './CaseConclusions';
import { CaseIdentity } from './CaseIdentity';
import { CaseTags } from './CaseTags';
import { ThreadLink } from './ThreadLink';
import { useCaseView } from './useCaseView';

interface CaseBodyProps extends CaseRef {
  /** The `case` message. A case that predates the user's membership has none. */
  message?: MessageEntry;
  accessibilityProps?: ViewProps;
}

/** The compact view of a `case` message in the main timeline. The thread renders the full view. */
export function CaseBody({
  message,
  accessibilityProps,
  ...caseRef
}: CaseBodyProps) {
  const session = useSession();
  const currentView = useCaseView(caseRef);
  const isStatusOutOfDate = useIsStateOutOfDate(caseRef);
  // Another `case` message of the same case can outlive this one.
  const view: CaseView =
    message?.content.kind === 'deleted'
      ? {
          ...currentView,
          status: 'deleted',
          title: null,
          caseMessage: null,
          conclusion: null,
          staleConclusion: null,
        }
      : currentView;
  const { authorId, caseMessage, status } = view;
  const authorName = useLiveQuery(
    session => session.names.getPersonName(authorId),
    [authorId],
  );
  const details = caseMessage?.content.details;
  const summary = details?.question || details?.situation;
  const isSharedCopy =
    message?.content.kind === 'case' && message.messageId !== view.caseId;
  // The label replaces the text inside for screen readers.
  const label = [
    t('cases.case'),
    accessibilityProps?.['aria-label'],
    t(`cases.statuses.${status}`),
    isStatusOutOfDate && t('gaps.statusOutOfDate'),
    view.patientReference &&
      t('cases.patient', { reference: view.patientReference }),
    summary,
    view.staleConclusion && t('cases.conflictingConclusion'),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View style={styles.card} testID="case-card">
      <View
        {...(accessibilityProps && {
          ...accessibilityProps,
          'aria-label': label,
        })}
        style={styles.text}
      >
        <CaseIdentity view={view} />
        {summary ? <AppText numberOfLines={4}>{summary}</AppText> : null}
        <CaseTags tags={details?.tags} numberOfLines={2} />
        <CaseConclusions view={view} numberOfLines={4} />
        {isSharedCopy && (
          <AppText variant="caption" tone="secondary">
            {t('cases.sharedCopy', { name: authorName })}
          </AppText>
        )}
      </View>
      {message && listPhotos(session, message.content).length > 0 && (
        <MessagePhotos message={message} />
      )}
      {(status !== 'deleted' || view.replyCount > 0) && (
        <ThreadLink view={view} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.xs },
  text: { gap: 6 },
});
