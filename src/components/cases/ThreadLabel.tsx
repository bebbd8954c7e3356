import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet } from 'react-native';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { spacing } from '../../theme';
import { StatusPill } from '../../ui';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { useCaseName } from './useCaseView';

/** Labels a field with its case, so that text about one patient is not sent to another's thread. */
export function ThreadLabel(caseRef: CaseRef) {
  const label = formatCaseLabel(useCaseName(caseRef));
  return (
    <StatusPill
      tone="accent"
      icon={ClipboardList}
      label={label}
      style={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', paddingHorizontal: spacing.md },
});
