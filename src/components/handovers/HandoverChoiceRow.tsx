import { memo } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { HandoverChoice } from '../../services/features/handovers/handoverChoices';
import { createThemedStyles, sizes } from '../../theme';
import { AppText, Pressable, SelectionMark } from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { useCaseName } from '../cases/useCaseView';
import { TaskFacts, TaskWarnings } from '../tasks/TaskFacts';
import { useTaskView } from '../tasks/useTaskView';
import { describeCaseOwner } from '../cases/describeCaseOwner';

function CaseLabel({ conversationId, id: caseId, isOwn }: HandoverChoice) {
  const caseName = useCaseName({ conversationId, caseId });
  const ownerText = useLiveQuery(
    session => describeCaseOwner(session, { conversationId, caseId }),
    [caseId, conversationId],
  );
  return (
    <>
      <AppText variant="listTitle">{formatShortCaseLabel(caseName)}</AppText>
      {!isOwn && (
        <AppText variant="subtitle" tone="secondary">
          {ownerText}
        </AppText>
      )}
    </>
  );
}

function TaskLabel({ conversationId, id, isNested }: HandoverChoice) {
  const view = useTaskView({ conversationId, messageId: id });
  return (
    view && (
      <>
        {!isNested && view.caseLabel !== null && (
          <AppText variant="subtitle" weight="700" tone="accent">
            {view.caseLabel}
          </AppText>
        )}
        <AppText>{view.task.content.text}</AppText>
        <TaskFacts view={view} />
        <TaskWarnings view={view} />
      </>
    )
  );
}

interface HandoverChoiceRowProps {
  choice: HandoverChoice;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (choice: HandoverChoice, isChecked: boolean) => void;
}

export const HandoverChoiceRow = memo(function HandoverChoiceRow({
  choice,
  isChecked,
  isDisabled,
  onChange,
}: HandoverChoiceRowProps) {
  const styles = useStyles();
  const Label = choice.kind === 'case' ? CaseLabel : TaskLabel;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(choice, !isChecked)}
      style={({ pressed }) => [
        styles.row,
        choice.isNested && styles.nested,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <SelectionMark isChecked={isChecked} />
      <View style={styles.label}>
        <Label {...choice} />
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingHorizontal: spacing.formMargin,
  },
  nested: { paddingStart: spacing.formMargin + 36 },
  pressed: { backgroundColor: colors.controlFill },
  disabled: { opacity: 0.45 },
  label: { flex: 1, gap: 1 },
}));
