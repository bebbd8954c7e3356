import { useMemo, useState } from 'react';
import { MemberRow } from '../components/groups/MemberRow';
import { MemberSheet } from '../components/groups/MemberSheet';
import { useGroupMembers } from '../components/groups/useGroupMembers';
import { useGroupStatus } from '../components/groups/useGroupStatus';
import { useMemberActions } from '../components/groups/useMemberActions';
import { SearchableList } from '../components/people/SearchableList';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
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
