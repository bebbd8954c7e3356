import { useMemo, useState } from 'react';
import { MemberRow } from '../components/groups/MemberRow';
import { MemberSheet } from '../components/groups/MemberSheet';
import { SearchableList } from '../components/people/SearchableList';
import { useGroupMembers } from '../hooks/useGroupMembers';
import { useGroupStatus } from '../hooks/useGroupStatus';
import { useMemberActions } from '../hooks/useMemberActions';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/types';
import { filterPeople } from '../services/features/groups/groupMembers';
import { Screen, StackHeader } from '../ui';

export function GroupMembersScreen({
  navigation,
  route,
}: MainScreenProps<'GroupMembers'>) {
  const { conversationId } = route.params;
  const [query, setQuery] = useState('');
  const { isMember, memberCount } = useGroupStatus(conversationId);
  const members = useGroupMembers(conversationId);
  const actions = useMemberActions(conversationId, members);
  const matches = useMemo(() => filterPeople(members, query), [members, query]);

  return (
    <Screen testID="group-members-screen">
      <StackHeader
        title={
          isMember
            ? t('conversation.memberCount', { count: memberCount })
            : t('chatInfo.formerMember')
        }
        onBack={navigation.goBack}
      />
      <SearchableList
        searchLabel={t('members.search')}
        query={query}
        onQueryChange={setQuery}
        data={matches}
        keyExtractor={member => member.userId}
        renderItem={({ item }) => <MemberRow member={item} actions={actions} />}
      />
      <MemberSheet actions={actions} />
    </Screen>
  );
}
