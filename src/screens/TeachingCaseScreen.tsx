import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { ScrollView, StyleSheet } from 'react-native';
import { EntryActions } from '../components/teachingLibrary/EntryActions';
import { TeachingCaseCard } from '../components/teachingLibrary/TeachingCaseCard';
import { useTeachingCasesQuery } from '../components/teachingLibrary/useTeachingCases';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  StackHeader,
} from '../ui';

export function TeachingCaseScreen({
  navigation,
  route,
}: MainScreenProps<'TeachingCase'>) {
  const { conversationId, entryId } = route.params;
  const {
    items: [item],
    isLoading,
    error,
    refetch,
  } = useTeachingCasesQuery(conversationId, entryId);

  function renderContent() {
    if (item?.teachingCase) {
      return <TeachingCaseCard entry={item} teachingCase={item.teachingCase} />;
    }
    if (isLoading) {
      return <LoadingState />;
    }
    return error ? (
      <ErrorState body={getErrorText(error)} onRetry={refetch} />
    ) : (
      <EmptyState
        icon={ClipboardX}
        title={t('teachingLibrary.unavailableTitle')}
        body={t('teachingLibrary.unavailableBody')}
      />
    );
  }

  return (
    <Screen background="grouped" testID="teaching-case-screen">
      <StackHeader
        title={t('teachingLibrary.caseTitle')}
        onBack={navigation.goBack}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {renderContent()}
        {item && <EntryActions item={item} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xxl },
});
