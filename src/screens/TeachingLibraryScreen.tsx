import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIsStateOutOfDate } from '../components/gaps/useIsStateOutOfDate';
import { TeachingCaseRow } from '../components/teachingLibrary/TeachingCaseRow';
import { useTeachingCasesQuery } from '../components/teachingLibrary/useTeachingCases';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { parseSearchTerms } from '../services/features/search/textMatching';
import { matchesTeachingCase } from '../services/features/teachingLibrary/teachingCaseText';
import { getMainTimeline } from '../services/messaging/model/refs';
import { spacing } from '../theme';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  SearchField,
  StackHeader,
  VirtualList,
} from '../ui';

export function TeachingLibraryScreen({
  navigation,
  route,
}: MainScreenProps<'TeachingLibrary'>) {
  const { conversationId } = route.params;
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(useDeferredValue(query));
  const { items, isLoading, error, refetch } =
    useTeachingCasesQuery(conversationId);
  const isOutOfDate = useIsStateOutOfDate(getMainTimeline(conversationId));
  const matches =
    terms.length === 0
      ? items
      : items.filter(
          ({ teachingCase }) =>
            teachingCase && matchesTeachingCase(teachingCase, terms),
        );

  function renderEmptyState() {
    if (isLoading) {
      return <LoadingState />;
    }
    if (error) {
      return <ErrorState body={getErrorText(error)} onRetry={refetch} />;
    }
    return items.length > 0 ? (
      <EmptyState
        icon={Search}
        title={t('teachingLibrary.noMatchTitle')}
        body={t('teachingLibrary.noMatchBody')}
      />
    ) : (
      <EmptyState
        icon={GraduationCap}
        title={t('teachingLibrary.emptyTitle')}
        body={t('teachingLibrary.emptyBody')}
      />
    );
  }

  return (
    <Screen testID="teaching-library-screen">
      <StackHeader
        title={t('teachingLibrary.title')}
        onBack={navigation.goBack}
      />
      <SearchField
        label={t('teachingLibrary.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.header}
      />
      {isOutOfDate && (
        <Notice
          tone="warning"
          text={t('teachingLibrary.outOfDate')}
          style={styles.header}
        />
      )}
      <VirtualList
        data={matches}
        keyExtractor={item => item.entryId}
        renderItem={({ item }) => (
          <TeachingCaseRow item={item} searchTerms={terms} />
        )}
        ListEmptyComponent={renderEmptyState()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.listMargin, marginBottom: spacing.sm },
});
