import { useIsFocused } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useMemo, useState } from 'react';
import { usePhotoMessageFlow } from '../components/photos/usePhotoMessageFlow';
import { VaultList } from '../components/photos/VaultList';
import { VaultSection } from '../components/photos/VaultSection';
import { CaseFiles } from '../components/vault/CaseFiles';
import { RecentDocuments } from '../components/vault/RecentDocuments';
import { SelectionBar } from '../components/vault/SelectionBar';
import { useVaultSelection } from '../components/vault/useVaultSelection';
import { VaultCases } from '../components/vault/VaultCases';
import { VaultSearchResults } from '../components/vault/VaultSearchResults';
import { useMainNavigation } from '../hooks/useMainNavigation';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { t } from '../i18n';
import type { CaseRef } from '../services/features/cases/caseStore';
import { parseSearchTerms } from '../services/features/search/textMatching';
import {
  VAULT_ITEM_KINDS,
  type VaultItemKind,
} from '../services/features/vault/vaultItems';
import { NOTES_CONVERSATION_ID } from '../services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../services/messaging/model/refs';
import {
  Chip,
  ChipRow,
  IconButton,
  SearchField,
  TabHeader,
  TabScreen,
  useTabBarInset,
} from '../ui';

const FILTERS = ['all', ...VAULT_ITEM_KINDS, 'case'] as const;
type VaultFilter = (typeof FILTERS)[number];

const KINDS_BY_FILTER: Record<
  Exclude<VaultFilter, 'case'>,
  readonly VaultItemKind[]
> = {
  all: VAULT_ITEM_KINDS,
  photo: ['photo'],
  document: ['document'],
};

export function VaultScreen() {
  const navigation = useMainNavigation();
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const paddingBottom = useTabBarInset();
  const { selection, startSelection } = useVaultSelection();
  const [filter, setFilter] = useState<VaultFilter>('all');
  const [caseRef, setCaseRef] = useState<CaseRef | null>(null);
  const [query, setQuery] = useState('');
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  useScreenCaptureBlock(useIsFocused());
  const openCamera = () =>
    openPhotoMessageFlow(getMainTimeline(NOTES_CONVERSATION_ID), {
      source: 'camera',
    });

  /** A selection must not outlive the list that shows it. */
  function changeQuery(text: string): void {
    selection?.endSelection();
    setQuery(text);
  }

  function selectCase(ref: CaseRef | null): void {
    setCaseRef(ref);
    setQuery('');
  }

  function renderSection(conversationId: string) {
    const showAll = (kind: VaultItemKind) =>
      navigation.navigate('ChatPhotos', { conversationId, kind });
    return (
      <VaultSection
        conversationId={conversationId}
        showsPhotos={filter !== 'document'}
        selection={selection}
        onSeeAll={() => showAll('photo')}
      >
        {filter !== 'photo' && (
          <RecentDocuments
            conversationId={conversationId}
            selection={selection}
            onSeeAll={() => showAll('document')}
          />
        )}
      </VaultSection>
    );
  }

  function renderContent() {
    if (filter === 'case') {
      return caseRef ? (
        <CaseFiles
          caseRef={caseRef}
          terms={terms}
          selection={selection}
          onClose={() => selectCase(null)}
        />
      ) : (
        <VaultCases query={query} onSelect={selectCase} />
      );
    }
    const kinds = KINDS_BY_FILTER[filter];
    return terms.length > 0 ? (
      <VaultSearchResults
        key={filter}
        terms={terms}
        kinds={kinds}
        selection={selection}
      />
    ) : (
      <VaultList
        key={filter}
        kinds={kinds}
        renderSection={renderSection}
        emptyAction={{ label: t('attachments.takePhoto'), onPress: openCamera }}
        paddingBottom={paddingBottom}
      />
    );
  }

  return (
    <TabScreen testID="vault-screen">
      <TabHeader
        title={t('app.vaultTab')}
        actions={
          <>
            <IconButton
              icon={HardDrive}
              label={t('storage.title')}
              onPress={() => navigation.navigate('Storage')}
            />
            <IconButton
              icon={CircleCheck}
              label={t('vault.select')}
              isDisabled={!!selection || (filter === 'case' && !caseRef)}
              onPress={startSelection}
            />
            <IconButton
              icon={Camera}
              label={t('vault.takePhoto')}
              onPress={openCamera}
            />
          </>
        }
      >
        <SearchField
          placeholder={t('vault.search')}
          value={query}
          onChangeText={changeQuery}
        />
      </TabHeader>
      {selection ? (
        <SelectionBar selection={selection} />
      ) : (
        <ChipRow label={t('vault.filterLabel')}>
          {FILTERS.map(option => (
            <Chip
              key={option}
              label={t(`vault.filters.${option}`)}
              isSelected={option === filter}
              onPress={() => {
                setFilter(option);
                setCaseRef(null);
              }}
            />
          ))}
        </ChipRow>
      )}
      {renderContent()}
    </TabScreen>
  );
}
