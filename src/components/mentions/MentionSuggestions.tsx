import type { Profile } from '@wardline/protocol';
import { ScrollView } from 'react-native';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  listMentionableProfiles,
  suggestMentions,
} from '../../services/features/mentions/mentions';
import { sizes } from '../../theme';
import { PersonRow } from '../../ui';
import { useAvailability } from '../availability/useAvailability';
import { useGroupMembers } from '../groups/useGroupMembers';
import { describeProfile } from '../people/describeProfile';
import { useProfileName } from '../people/useProfileName';

const MAX_SUGGESTION_COUNT = 12;

interface MentionSuggestionsProps {
  conversationId: string;
  /** The text after the `@`. */
  query: string;
  onSelect: (profile: Profile) => void;
}

function SuggestionRow({
  profile,
  onPress,
}: {
  profile: Profile;
  onPress: () => void;
}) {
  const name = useProfileName(profile);
  const availability = useAvailability(profile);
  return (
    <PersonRow
      id={profile.userId}
      name={name}
      subtitle={describeProfile(profile, availability?.statusText)}
      avatarSize={32}
      onPress={onPress}
    />
  );
}

export function MentionSuggestions({
  conversationId,
  query,
  onSelect,
}: MentionSuggestionsProps) {
  // Refreshes every member's availability. A request for one member would tell the server who is mentioned.
  useGroupMembers(conversationId);
  // The half row shows that the list scrolls.
  const maxHeight = (useIsWindowShort() ? 1.5 : 2.5) * sizes.personRow;
  const profiles = useLiveQuery(
    session =>
      suggestMentions(
        listMentionableProfiles(session, conversationId),
        query,
      ).slice(0, MAX_SUGGESTION_COUNT),
    [conversationId, query],
  );
  return (
    profiles.length > 0 && (
      <ScrollView
        role="group"
        aria-label={t('composer.mentions.suggestions')}
        keyboardShouldPersistTaps="always"
        style={{ maxHeight }}
      >
        {profiles.map(profile => (
          <SuggestionRow
            key={profile.userId}
            profile={profile}
            onPress={() => onSelect(profile)}
          />
        ))}
      </ScrollView>
    )
  );
}
