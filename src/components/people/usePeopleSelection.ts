import { useMemo, useState } from 'react';
import type { Person } from '../../services/features/groups/groupMembers';
import { setListMembership } from '../../services/infrastructure/runtime/lists';

/** A selection among `people`, in the order chosen. A user that is removed from `people` is also deselected. */
export function usePeopleSelection(
  people: readonly Person[],
  { isPreselected = false } = {},
) {
  const [chosenIds, setChosenIds] = useState<readonly string[]>(() =>
    isPreselected ? people.map(person => person.userId) : [],
  );
  return useMemo(() => {
    const peopleById = new Map(people.map(person => [person.userId, person]));
    const selectedPeople = chosenIds.flatMap(
      userId => peopleById.get(userId) ?? [],
    );
    const chosenIdSet = new Set(chosenIds);
    return {
      people,
      selectedPeople,
      selectedIds: selectedPeople.map(person => person.userId),
      isSelected: (userId: string) => chosenIdSet.has(userId),
      togglePerson: (userId: string) =>
        setChosenIds(userIds =>
          setListMembership(userIds, userId, !userIds.includes(userId)),
        ),
      selectPeople: (addedPeople: readonly Person[]) =>
        setChosenIds(userIds => [
          ...new Set([...userIds, ...addedPeople.map(person => person.userId)]),
        ]),
    };
  }, [chosenIds, people]);
}

export type PeopleSelection = ReturnType<typeof usePeopleSelection>;
