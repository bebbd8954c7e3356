import AtSign from 'lucide-react-native/icons/at-sign';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { createThemedStyles } from '../../theme';
import { Chip, ChipRow } from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { useCaseName, useCaseUnreadCounts } from './useCaseView';
import { useOpenThread } from './useOpenThread';

/** Further chips appear as these threads are read. */
const MAX_CHIP_COUNT = 20;

function ThreadChip(caseRef: CaseRef) {
  const styles = useStyles();
  const caseName = useCaseName(caseRef);
  const { unreadCount, mentionCount } = useCaseUnreadCounts(caseRef);
  const openThread = useOpenThread(caseRef);
  return (
    <View style={styles.chip}>
      <Chip
        icon={mentionCount > 0 ? AtSign : ClipboardList}
        label={formatShortCaseLabel(caseName)}
        count={unreadCount}
        onPress={openThread}
      />
    </View>
  );
}

/** Links to the threads with unread replies, whose `case` messages may be outside the viewport. */
export function UnreadThreadsBar({
  conversationId,
}: {
  conversationId: string;
}) {
  const styles = useStyles();
  const caseIds = useLiveQuery(
    ({ unread }) =>
      unread
        .listUnreadTimelines(conversationId)
        .flatMap(({ caseId }) => caseId ?? [])
        .slice(-MAX_CHIP_COUNT)
        .reverse(),
    [conversationId],
  );
  return (
    caseIds.length > 0 && (
      <View style={styles.bar}>
        <ChipRow label={t('cases.unreadThreads')} role="group">
          {caseIds.map(caseId => (
            <ThreadChip
              key={caseId}
              conversationId={conversationId}
              caseId={caseId}
            />
          ))}
        </ChipRow>
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  chip: { maxWidth: 270 },
}));
