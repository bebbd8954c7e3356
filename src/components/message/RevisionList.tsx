import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { correctionText } from '../../i18n/messageActions';
import { getPrimaryText } from '../../services/timeline/messageContent';
import type { MessageEntry } from '../../services/timeline/types';
import { AppText, Card, SectionLabel } from '../../ui';

/** Every version of a corrected message, newest first. */
export function RevisionList({
  message: { content, edit, sentAt },
}: {
  message: MessageEntry;
}) {
  const { formatDateTime } = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const revisions = [
    ...(edit?.earlierRevisions ?? []).map((revision, index) => ({
      ...revision,
      label:
        index === 0
          ? correctionText.originalVersion
          : correctionText.earlierVersion,
    })),
    {
      text: getPrimaryText(content),
      sentAt: edit?.editedAt ?? sentAt,
      label: correctionText.currentVersion,
    },
  ].reverse();
  return revisions.map((revision, index) => (
    <View key={index} testID="message-revision">
      <SectionLabel>
        {correctionText.formatVersionLabel(
          revision.label,
          formatDateTime(revision.sentAt, startOfTodayMs),
        )}
      </SectionLabel>
      <Card isPadded>
        <AppText
          tone={index === 0 ? 'primary' : 'secondary'}
          weight={index === 0 ? '600' : undefined}
        >
          {revision.text || correctionText.noCaption}
        </AppText>
      </Card>
    </View>
  ));
}
