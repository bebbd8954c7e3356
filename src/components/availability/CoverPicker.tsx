import type { Availability, Profile } from '@wardline/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Card, Row, SearchField } from '../../ui';
import { describeProfile } from '../people/describeProfile';
import { useProfileName } from '../people/useProfileName';
import { useAvailability } from './useAvailability';

const MAX_ROW_COUNT = 30;

interface CoverPickerProps {
  cover: Availability['cover'];
  onSelect: (cover: Availability['cover']) => void;
}

interface CoverRowProps {
  profile: Profile;
  isChecked: boolean;
  onPress: () => void;
}

function CoverRow({ profile, ...rowProps }: CoverRowProps) {
  const name = useProfileName(profile);
  const availability = useAvailability(profile);
  return (
    <Row
      {...rowProps}
      title={name}
      subtitle={describeProfile(profile, availability?.statusText)}
      control="radio"
      isDisabled={!!profile.departure || availability?.status === 'off_duty'}
    />
  );
}

export function CoverPicker({ cover, onSelect }: CoverPickerProps) {
  const [query, setQuery] = useState('');
  const colleagues = useLiveQuery(
    ({ contacts }) => contacts.searchContacts(['accepted'], query),
    [query],
  );
  return (
    <View style={styles.content}>
      <SearchField
        label={t('availability.searchColleagues')}
        value={query}
        onChangeText={setQuery}
      />
      <Card
        hasMargin={false}
        role="radiogroup"
        aria-label={t('availability.cover')}
      >
        <Row
          title={t('availability.noCover')}
          control="radio"
          isChecked={!cover}
          onPress={() => onSelect(null)}
        />
        {colleagues.slice(0, MAX_ROW_COUNT).map(({ profile }) => (
          <CoverRow
            key={profile.userId}
            profile={profile}
            isChecked={profile.userId === cover?.userId}
            onPress={() =>
              onSelect({ userId: profile.userId, fullName: profile.fullName })
            }
          />
        ))}
      </Card>
      {(colleagues.length === 0 || colleagues.length > MAX_ROW_COUNT) && (
        <AppText variant="subtitle" tone="secondary" align="center">
          {colleagues.length === 0
            ? t('availability.noColleagues')
            : t('availability.moreColleagues')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.cardMargin },
});
