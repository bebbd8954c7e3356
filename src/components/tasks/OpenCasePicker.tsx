import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { CaseRef } from '../../services/features/cases/caseStore';
import { getTimelineId } from '../../services/messaging/model/refs';
import { Row, VirtualList } from '../../ui';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { useCaseName } from '../cases/useCaseView';

interface OpenCasePickerProps {
  caseRefs: readonly CaseRef[];
  onSelect: (ref: CaseRef) => void;
}

function OpenCaseRow({
  onPress,
  ...caseRef
}: CaseRef & { onPress: () => void }) {
  const { conversationId } = caseRef;
  const chatTitle = useLiveQuery(
    ({ names }) => names.getConversationTitle(conversationId),
    [conversationId],
  );
  return (
    <Row
      icon={ClipboardList}
      iconColor="accent"
      title={formatShortCaseLabel(useCaseName(caseRef))}
      subtitle={chatTitle}
      onPress={onPress}
    />
  );
}

export function OpenCasePicker({ caseRefs, onSelect }: OpenCasePickerProps) {
  return (
    <VirtualList
      data={caseRefs}
      keyExtractor={getTimelineId}
      renderItem={({ item }) => (
        <OpenCaseRow {...item} onPress={() => onSelect(item)} />
      )}
    />
  );
}
