import Globe from 'lucide-react-native/icons/globe';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getTextLanguage, t } from '../i18n';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import { searchCountries } from '../services/account/phoneNumbers/countries';
import { spacing } from '../theme';
import {
  EmptyState,
  Row,
  Screen,
  SearchField,
  StackHeader,
  VirtualList,
} from '../ui';

export function CountryPickerScreen({
  navigation,
  route,
}: OnboardingScreenProps<'CountryPicker'>) {
  const [query, setQuery] = useState('');
  const countries = useMemo(
    () => searchCountries(query, getTextLanguage()),
    [query],
  );

  return (
    <Screen>
      <StackHeader title={t('phoneEntry.country')} onBack={navigation.goBack} />
      <SearchField
        label={t('phoneEntry.searchCountries')}
        value={query}
        onChangeText={setQuery}
        autoFocus
        style={styles.search}
      />
      {/* The key returns the list to its best match after each edit. */}
      <VirtualList
        key={query}
        data={countries}
        keyExtractor={country => country.countryCode}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: { countryCode, name, callingCode } }) => (
          <Row
            title={name}
            value={callingCode}
            control="radio"
            isChecked={countryCode === route.params.countryCode}
            onPress={() => navigation.popTo('PhoneEntry', { countryCode })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Globe}
            title={t('phoneEntry.noCountryTitle')}
            body={t('phoneEntry.noCountryBody')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.listMargin, paddingBottom: spacing.sm },
});
