import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { HandoverSection } from '../../services/features/handovers/handoverSections';
import type { MessageRef } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import { AppText, Card } from '../../ui';
import { TaskFacts, TaskWarnings } from '../tasks/TaskFacts';
import { TaskStatusPill } from '../tasks/TaskStatusPill';
import { useTaskView } from '../tasks/useTaskView';
import { HandoverCase } from './HandoverCase';

function HandoverTask({
  isIncluded,
  ...taskRef
}: MessageRef & { isIncluded: boolean }) {
  const styles = useStyles();
  const view = useTaskView(taskRef);
  return (
    view && (
      <View style={styles.task}>
        <View style={styles.taskText}>
          <AppText variant="rowTitle">
            {t('tasks.preview', { text: view.task.content.text })}
          </AppText>
          <TaskFacts view={view} />
          {!isIncluded && (
            <AppText variant="subtitle" weight="600" tone="warning">
              {t('handovers.otherTasks')}
            </AppText>
          )}
          <TaskWarnings view={view} />
        </View>
        {!view.isOpen && <TaskStatusPill view={view} />}
      </View>
    )
  );
}

export function HandoverSectionCard({
  conversationId,
  caseId,
  hasCase,
  taskIds,
  otherTaskIds,
}: HandoverSection) {
  const styles = useStyles();
  const chatTitle = useLiveQuery(
    ({ names }) => names.getConversationTitle(conversationId),
    [conversationId],
  );
  return (
    <Card isPadded style={styles.card} testID="handover-section">
      {caseId ? (
        <HandoverCase
          conversationId={conversationId}
          caseId={caseId}
          isIncluded={hasCase}
        />
      ) : (
        <AppText variant="headline">{chatTitle}</AppText>
      )}
      {[...taskIds, ...otherTaskIds].map(messageId => (
        <HandoverTask
          key={messageId}
          conversationId={conversationId}
          messageId={messageId}
          isIncluded={taskIds.includes(messageId)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  taskText: { flex: 1, gap: 1 },
}));
