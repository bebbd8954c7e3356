import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { listCaseTexts } from '../../services/features/teachingLibrary/teachingCaseText';
import { AppText } from '../../ui';
import { CaseListCard } from '../cases/CaseListCard';
import { CaseTags } from '../cases/CaseTags';
import { HighlightedText } from '../highlighting/HighlightedText';
import { EntryPills } from './EntryPills';
import type { LibraryItem } from './useTeachingCases';

interface TeachingCaseRowProps {
  item: LibraryItem;
  searchTerms: readonly string[];
}

export function TeachingCaseRow({ item, searchTerms }: TeachingCaseRowProps) {
  const { conversationId, entryId, teachingCase } = item;
  const navigation = useMainNavigation();
  return (
    <CaseListCard
      onPress={() =>
        navigation.navigate('TeachingCase', { conversationId, entryId })
      }
      testID="teaching-case-row"
    >
      {teachingCase ? (
        <>
          <EntryPills entry={item} />
          <AppText variant="chatTitle">{teachingCase.details.title}</AppText>
          <HighlightedText
            variant="secondary"
            numberOfLines={3}
            text={
              searchTerms.length > 0
                ? listCaseTexts(teachingCase).slice(1).join(' · ')
                : teachingCase.conclusion
            }
            terms={searchTerms}
          />
          <CaseTags tags={teachingCase.details.tags} numberOfLines={1} />
        </>
      ) : (
        <AppText tone="secondary">
          {t('teachingLibrary.unavailableTitle')}
        </AppText>
      )}
    </CaseListCard>
  );
}
