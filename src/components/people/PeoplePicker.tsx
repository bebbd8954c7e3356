import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAvoidingView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { t } from '../../i18n';
import { filterPeople } from '../../services/features/groups/groupMembers';
import {
  AppText,
  Button,
  type ButtonProps,
  CompactTextScope,
  Notice,
  PersonRow,
  ScreenFooter,
} from '../../ui';
import { getPersonRowProps } from './getPersonRowProps';
import { SearchableList } from './SearchableList';
import { SelectedPeople } from './SelectedPeople';
import { useAdmissionErrorText } from './useAdmissionErrorText';
import type { PeopleSelection } from './usePeopleSelection';

const MIN_SELECT_ALL_COUNT = 5;

interface PeoplePickerProps {
  selection: PeopleSelection;
  /** A larger selection shows "Group is full" and cannot be submitted. */
  maxCount?: number;
  /** Replaces the avatars of the selected people. */
  header?: ReactNode;
  searchLabel: string;
  emptyState: ReactElement;
  submitButton: ButtonProps;
  /** A consequence of submitting. */
  submitHint?: string;
  error?: Error | null;
}

export function PeoplePicker({
  selection,
  maxCount = Infinity,
  header,
  searchLabel,
  emptyState,
  submitButton,
  submitHint,
  error,
}: PeoplePickerProps) {
  const [query, setQuery] = useState('');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const { people, selectedIds, isSelected } = selection;
  const matches = useMemo(() => filterPeople(people, query), [people, query]);
  const errorText = useAdmissionErrorText(error);
  const isOverCapacity = selectedIds.length > maxCount;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.fill}
    >
      {/* A small viewport cannot fit the avatars, the keyboard and the matches together. */}
      {!isKeyboardVisible && (
        <CompactTextScope>
          {header ??
            (selectedIds.length > 0 && (
              <SelectedPeople selection={selection} />
            ))}
        </CompactTextScope>
      )}
      <SearchableList
        searchLabel={searchLabel}
        query={query}
        onQueryChange={setQuery}
        data={matches}
        keyExtractor={person => person.userId}
        renderItem={({ item }) => (
          <PersonRow
            {...getPersonRowProps(item)}
            isChecked={isSelected(item.userId)}
            isDisabled={submitButton.isLoading}
            onPress={() => selection.togglePerson(item.userId)}
          />
        )}
        ListHeaderComponent={
          matches.length >= MIN_SELECT_ALL_COUNT ? (
            <Button
              label={t('members.selectAll', { count: matches.length })}
              variant="text"
              size="small"
              isDisabled={
                submitButton.isLoading ||
                matches.every(person => isSelected(person.userId))
              }
              onPress={() => selection.selectPeople(matches)}
              style={styles.selectAll}
            />
          ) : null
        }
        ListEmptyComponent={emptyState}
      />
      <ScreenFooter>
        {isOverCapacity || maxCount === 0 ? (
          <Notice
            tone="danger"
            title={t('errors.codes.group_full')}
            text={t('groups.capacityExplanation', {
              limit: MAX_GROUP_MEMBER_COUNT,
            })}
          />
        ) : (
          errorText !== null && <Notice tone="danger" text={errorText} />
        )}
        {submitHint !== undefined && (
          <AppText variant="caption" tone="secondary">
            {submitHint}
          </AppText>
        )}
        <Button
          {...submitButton}
          isDisabled={selectedIds.length === 0 || isOverCapacity}
        />
      </ScreenFooter>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  selectAll: { alignSelf: 'flex-end' },
});
