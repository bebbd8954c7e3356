import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { filterLibraryEntries } from '../../services/features/cases/caseLibrary';
import { getCaseName } from '../../services/features/cases/caseName';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { listCaseItems } from '../../services/features/vault/vaultItems';
import { getTimelineId } from '../../services/messaging/model/refs';
import {
  EmptyState,
  LoadingState,
  Row,
  useTabBarInset,
  VirtualList,
} from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { useLibraryEntries } from '../cases/useLibraryEntries';

interface VaultCasesProps {
  query: string;
  onSelect: (caseRef: CaseRef) => void;
}

function CaseRow({
  conversationId,
  caseId,
  onSelect,
}: CaseRef & Pick<VaultCasesProps, 'onSelect'>) {
  const rowTexts = useLiveQuery(
    session => ({
      title: formatShortCaseLabel(
        getCaseName(session, { conversationId, caseId }),
      ),
      subtitle: session.names.getConversationTitle(conversationId),
      value: t('vault.fileCount', {
        count: listCaseItems(session, { conversationId, caseId }).length,
      }),
    }),
    [caseId, conversationId],
  );
  return (
    <Row
      {...rowTexts}
      icon={ClipboardList}
      iconColor="accent"
      onPress={() => onSelect({ conversationId, caseId })}
    />
  );
}

/** The cases that the vault can be filtered by. */
export function VaultCases({ query, onSelect }: VaultCasesProps) {
  const paddingBottom = useTabBarInset();
  const { entries, isLoading } = useLibraryEntries('all');
  const matches = useMemo(
    () => filterLibraryEntries(entries, { query }),
    [entries, query],
  );
  return (
    <VirtualList
      data={matches}
      keyExtractor={getTimelineId}
      renderItem={({ item: { conversationId, caseId } }) => (
        <CaseRow
          conversationId={conversationId}
          caseId={caseId}
          onSelect={onSelect}
        />
      )}
      ListEmptyComponent={
        isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={SearchX}
            {...t('vault.noCases', { returnObjects: true })}
          />
        )
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
