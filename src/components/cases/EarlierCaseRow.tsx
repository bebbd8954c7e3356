import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { spacing } from '../../theme';
import { Card } from '../../ui';
import { CaseBody } from './CaseBody';

/** Links to the thread of a case while this device has no `case` message for it. */
export function EarlierCaseRow({ conversationId, caseId }: CaseRef) {
  const hasCaseMessage = useLiveQuery(
    ({ cases }) => !!cases.findCaseMessage({ conversationId, caseId }),
    [caseId, conversationId],
  );
  return (
    !hasCaseMessage && (
      <Card hasMargin={false} style={styles.card}>
        <CaseBody conversationId={conversationId} caseId={caseId} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.xxl,
    marginVertical: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
