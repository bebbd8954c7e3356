import { memo } from 'react';
import { View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { MessageRef } from '../../services/messaging/model/types';
import { createThemedStyles, sizes } from '../../theme';
import {
  AppText,
  Button,
  Pressable,
  SelectionMark,
  useHaptics,
  useIsTextLarge,
} from '../../ui';
import { prependPatient } from '../payloads/messagePreview';
import { TaskFacts, TaskWarnings } from './TaskFacts';
import { TaskStatusPill } from './TaskStatusPill';
import { useTaskView } from './useTaskView';

interface TaskRowProps extends MessageRef {
  /** Called before the row changes the task, which may then no longer match the list's filter. */
  onWillChange: (ref: MessageRef) => void;
  canUndo: boolean;
}

export const TaskRow = memo(function TaskRow({
  onWillChange,
  canUndo,
  ...ref
}: TaskRowProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const navigation = useMainNavigation();
  const { tasks, userId } = useSession();
  const isTextLarge = useIsTextLarge();
  const view = useTaskView(ref);
  if (!view) {
    return null;
  }
  const { task, caseLabel, chatTitle, isOpen, canWrite } = view;
  const { text, status } = task.content;
  const hasUndo = canUndo && canWrite && status === 'completed';
  const label = prependPatient(caseLabel ?? chatTitle, text);

  function changeTask(saveChange: () => void): void {
    haptics.triggerFeedback('selection');
    onWillChange(ref);
    saveOrShowError(saveChange);
  }

  const reopenTask = () => changeTask(() => tasks.reopenTask(ref));

  return (
    <View
      style={[styles.card, isTextLarge && styles.wrapping]}
      testID="task-row"
    >
      <Pressable
        role="checkbox"
        aria-checked={status === 'completed'}
        aria-label={label}
        disabled={!canWrite || status === 'cancelled'}
        onPress={
          isOpen ? () => changeTask(() => tasks.completeTask(ref)) : reopenTask
        }
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <SelectionMark isChecked={status === 'completed'} />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => navigation.push('Task', ref)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <AppText variant="subtitle" weight="700" tone="accent">
          {caseLabel ?? chatTitle}
        </AppText>
        <AppText variant="rowTitle" tone={isOpen ? 'primary' : 'secondary'}>
          {text}
        </AppText>
        <TaskWarnings view={view} />
        <View aria-hidden={hasUndo} style={hasUndo && styles.covered}>
          <TaskFacts view={view} />
        </View>
      </Pressable>
      <View style={[styles.action, isTextLarge && styles.actionLine]}>
        {view.canTake && !view.ownerId && (
          <Button
            variant="inverted"
            size="small"
            label={t('tasks.take')}
            aria-label={t('tasks.takeLabel', { text: label })}
            onPress={() => changeTask(() => tasks.assignTask(ref, userId))}
          />
        )}
        {status === 'cancelled' && <TaskStatusPill view={view} />}
      </View>
      {hasUndo && (
        <View style={styles.undo}>
          <Button
            variant="text"
            size="small"
            label={t('tasks.undo')}
            onPress={reopenTask}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.backgroundGrouped,
    overflow: 'hidden',
  },
  checkbox: {
    width: sizes.touchTarget + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: 2, paddingVertical: 10 },
  action: { justifyContent: 'center', paddingHorizontal: 6 },
  wrapping: { flexWrap: 'wrap' },
  actionLine: { width: '100%' },
  // It covers the last line, so that completing a task moves no row.
  undo: { position: 'absolute', end: 0, bottom: 0 },
  covered: { opacity: 0 },
  pressed: { backgroundColor: colors.controlFill },
}));
