import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { ScrollView } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { type ButtonProps, EmptyState } from '../../ui';
import { VaultSection, type VaultSectionProps } from './VaultSection';

interface VaultListProps extends Omit<VaultSectionProps, 'conversationId'> {
  emptyAction?: ButtonProps;
  paddingBottom?: number;
}

/** One section per conversation. Only the sections on screen read their photos. */
export function VaultList({
  emptyAction,
  paddingBottom,
  ...sectionProps
}: VaultListProps) {
  const conversationIds = useLiveQuery(({ media: { vault } }) => {
    const ids = vault.listConversationIds();
    return ids.some(id => vault.getPhotoCount(id) > 0) ? ids : [];
  }, []);
  if (conversationIds.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
        <EmptyState
          icon={Images}
          title={t('vault.emptyTitle')}
          body={t('vault.emptyBody')}
          action={emptyAction}
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={conversationIds}
      keyExtractor={conversationId => conversationId}
      renderItem={({ item }) => (
        <VaultSection conversationId={item} {...sectionProps} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
