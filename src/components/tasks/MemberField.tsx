import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { isAway } from '../../services/account/availability/availability';
import {
  filterPeople,
  type Person,
} from '../../services/features/groups/groupMembers';
import { spacing } from '../../theme';
import { AppText, Chip, ChipRow, Notice, SearchField } from '../../ui';
import { useAvailability } from '../availability/useAvailability';

const MAX_SUGGESTION_COUNT = 4;
const MAX_RESULT_COUNT = 12;

interface MemberFieldProps {
  label: string;
  /** Options that precede `members`, such as the user. */
  fixedOptions?: readonly { userId: string | null; name: string }[];
  members: readonly Person[];
  selectedId: string | null;
  onSelect: (userId: string | null) => void;
}

/** The likeliest members are one tap away, and the rest are found by name. */
export function MemberField({
  label,
  fixedOptions = [],
  members,
  selectedId,
  onSelect,
}: MemberFieldProps) {
  const [query, setQuery] = useState<string | null>(null);
  const availability = useAvailability(selectedId);
  const matches = filterPeople(members, query ?? '').slice(
    0,
    query === null ? MAX_SUGGESTION_COUNT : MAX_RESULT_COUNT,
  );
  const options = [
    ...fixedOptions,
    ...members.filter(
      member => matches.includes(member) || member.userId === selectedId,
    ),
  ];
  return (
    <View style={styles.field}>
      <AppText variant="sectionLabel" tone="secondary">
        {label}
      </AppText>
      {query !== null && (
        <SearchField
          label={t('tasks.form.searchPeople')}
          autoFocus
          value={query}
          onChangeText={setQuery}
        />
      )}
      <ChipRow label={label} isWrapping>
        {options.map(({ userId, name }) => (
          <Chip
            key={userId}
            label={name}
            isSelected={userId === selectedId}
            onPress={() => onSelect(userId)}
          />
        ))}
        {query === null && members.length > MAX_SUGGESTION_COUNT && (
          <Chip
            icon={Search}
            label={t('tasks.form.morePeople')}
            onPress={() => setQuery('')}
          />
        )}
      </ChipRow>
      {query !== null && matches.length === 0 && (
        <AppText variant="subtitle" tone="secondary">
          {t('tasks.form.noPeople')}
        </AppText>
      )}
      {availability && isAway(availability) && (
        <Notice tone="warning" text={availability.namedStatusText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
