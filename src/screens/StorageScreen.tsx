import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StorageRow } from '../components/vault/StorageRow';
import { StorageTotals } from '../components/vault/StorageTotals';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { measureStorageUsage } from '../services/features/vault/storageUsage';
import {
  ErrorState,
  LoadingState,
  Screen,
  StackHeader,
  VirtualList,
} from '../ui';

export function StorageScreen({ navigation }: MainScreenProps<'Storage'>) {
  const session = useSession();
  // Measures again on each return, because the next screen deletes files.
  const { data, error, refetch } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: () => measureStorageUsage(session),
    enabled: useIsFocused(),
    gcTime: 0,
  });

  function renderContent() {
    if (error) {
      return <ErrorState body={getErrorText(error)} onRetry={refetch} />;
    }
    return data ? (
      <VirtualList
        data={data}
        keyExtractor={usage => usage.conversationId}
        renderItem={({ item }) => <StorageRow usage={item} />}
        ListHeaderComponent={<StorageTotals usages={data} />}
      />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen background="grouped" testID="storage-screen">
      <StackHeader title={t('storage.title')} onBack={navigation.goBack} />
      {renderContent()}
    </Screen>
  );
}
