import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { listDifferingFields } from '../../services/features/cases/caseCorrections';
import { groupReactions } from '../../services/features/reactions/reactions';
import {
  getLatestRevision,
  getLatestRevisionTimes,
} from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { AppText, Card, SectionLabel } from '../../ui';
import { CaseFieldList } from '../caseLabels/CaseFieldList';
import { WarningNote } from './WarningNote';
import { describeWriteTime } from './writeTime';

/** Every version of a corrected message with its reactions, newest first. A case shows the fields that have changed. */
export function RevisionList({ message }: { message: MessageEntry }) {
  const { content, edit } = message;
  const { names, payloads } = useSession();
  const { formatDateTime, formatTime } = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const revisions = [
    ...(edit?.earlierRevisions ?? []).map((revision, index) => ({
      ...revision,
      label:
        index === 0
          ? t('corrections.originalVersion')
          : t('corrections.earlierVersion'),
    })),
    {
      ...payloads.getRevisionContent(content),
      ...getLatestRevisionTimes(message),
      editorId: edit?.editorId,
      label: t('corrections.currentVersion'),
    },
  ].reverse();
  const reactionLines = useLiveQuery(
    session =>
      Array.from(
        { length: getLatestRevision(message) + 1 },
        (_value, revision) =>
          groupReactions(session, message, revision)
            .map(
              ({ emoji, userIds }) =>
                `${emoji} ${formatNameList(userIds.map(userId => session.names.getPersonName(userId)))}`,
            )
            .join('\n'),
      ).reverse(),
    [message],
  );
  const allDetails = revisions.map(revision => revision.details);
  const getTextProps = (index: number) =>
    index === 0
      ? ({ tone: 'primary', weight: '600' } as const)
      : ({ tone: 'secondary' } as const);
  return revisions.map((revision, index) => (
    <View key={index} testID="message-revision">
      <SectionLabel>
        {t('corrections.versionLabel', {
          version: revision.label,
          time: formatDateTime(revision.sentAt, startOfTodayMs),
        })}
      </SectionLabel>
      <Card isPadded>
        {revision.details ? (
          <CaseFieldList
            fields={listDifferingFields(revision.details, allDetails)}
            {...getTextProps(index)}
          />
        ) : (
          <AppText {...getTextProps(index)}>
            {revision.text === null
              ? t('corrections.deletedVersion')
              : revision.text || t('corrections.noCaption')}
          </AppText>
        )}
        {revision.editorId ? (
          <AppText variant="caption" tone="secondary">
            {t('corrections.editor', {
              name: names.getPersonName(revision.editorId),
            })}
          </AppText>
        ) : null}
        <WarningNote text={describeWriteTime(revision, formatTime)} />
        {reactionLines[index] ? (
          <AppText variant="secondary" tone="secondary">
            {reactionLines[index]}
          </AppText>
        ) : null}
      </Card>
    </View>
  ));
}
