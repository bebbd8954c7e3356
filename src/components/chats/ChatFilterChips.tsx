import { useLiveQuery } from '../../hooks/useLiveQuery';
import { chatListText } from '../../i18n/chatList';
import { Chip, ChipRow } from '../../ui';

const FILTER_CHIPS = ['all', 'unread', 'groups', 'cases'] as const;
export type FilterChip = (typeof FILTER_CHIPS)[number];

interface ChatFilterChipsProps {
  selectedChip: FilterChip;
  onSelect: (chip: FilterChip) => void;
}

export function ChatFilterChips({
  selectedChip,
  onSelect,
}: ChatFilterChipsProps) {
  const unreadCount = useLiveQuery(
    ({ chatList }) =>
      chatList.listChatIds({ isArchived: false, filter: 'unread' }).length,
    [],
  );
  return (
    <ChipRow label={chatListText.filterLabel}>
      {FILTER_CHIPS.map(chip => (
        <Chip
          key={chip}
          label={chatListText.filters[chip]}
          count={chip === 'unread' ? unreadCount : 0}
          isSelected={chip === selectedChip}
          onPress={() => onSelect(chip)}
        />
      ))}
    </ChipRow>
  );
}
