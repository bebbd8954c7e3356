import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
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
    <ChipRow label={t('chatList.filterLabel')}>
      {FILTER_CHIPS.map(chip => (
        <Chip
          key={chip}
          label={t(`chatList.filters.${chip}`)}
          count={chip === 'unread' ? unreadCount : 0}
          isSelected={chip === selectedChip}
          onPress={() => onSelect(chip)}
        />
      ))}
    </ChipRow>
  );
}
