import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { Chip, ChipRow } from '../../ui';

const FILTER_CHIPS = ['all', 'unread', 'groups', 'cases'] as const;
export type FilterChip = (typeof FILTER_CHIPS)[number];

interface ChatFilterChipsProps {
  selectedChip: FilterChip;
  onSelect: (chip: FilterChip) => void;
}

/** Groups and Cases appear once they can list something. A group can have teaching cases. */
export function ChatFilterChips({
  selectedChip,
  onSelect,
}: ChatFilterChipsProps) {
  const unreadCount = useLiveQuery(
    ({ chatList }) =>
      chatList.listChatIds({ isArchived: false, filter: 'unread' }).length,
    [],
  );
  const availability = useLiveQuery(({ cases, conversations }) => {
    const hasGroup = conversations.conversationIds
      .get()
      .some(id => conversations.getConversation(id).kind === 'group');
    return {
      all: true,
      unread: true,
      groups: hasGroup,
      cases: hasGroup || cases.listRecentCases().length > 0,
    };
  }, []);
  const chips = FILTER_CHIPS.filter(
    chip => availability[chip] || chip === selectedChip,
  );
  return (
    <ChipRow label={t('chatList.filterLabel')}>
      {chips.map(chip => (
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
