import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet } from 'react-native';
import { useCaseView } from '../../hooks/useCaseView';
import { caseText } from '../../i18n/cases';
import type { CaseRef } from '../../services/cases/caseStore';
import { spacing } from '../../theme';
import { StatusPill } from '../../ui';

/** Names the case beside a field, so that nobody writes about one patient in another's thread. */
export function ThreadLabel(caseRef: CaseRef) {
  const { title } = useCaseView(caseRef);
  return (
    <StatusPill
      tone="accent"
      icon={ClipboardList}
      label={caseText.formatThreadName(title ?? caseText.deletedTitle)}
      style={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start', paddingHorizontal: spacing.md },
});
