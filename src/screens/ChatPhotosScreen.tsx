import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatPhotoGrid } from '../components/photos/ChatPhotoGrid';
import { ChatDocumentList } from '../components/vault/ChatDocumentList';
import { SelectionBar } from '../components/vault/SelectionBar';
import { useVaultSelection } from '../components/vault/useVaultSelection';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useScreenCaptureBlock } from '../hooks/useScreenCaptureBlock';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { VAULT_ITEM_KINDS } from '../services/features/vault/vaultItems';
import {
  Button,
  Chip,
  ChipRow,
  CompactTextScope,
  Screen,
  StackHeader,
} from '../ui';

/** One conversation's photos and documents. */
export function ChatPhotosScreen({
  navigation,
  route,
}: MainScreenProps<'ChatPhotos'>) {
  const { conversationId } = route.params;
  const [kind, setKind] = useState(route.params.kind ?? 'photo');
  const { selection, startSelection } = useVaultSelection();
  const title = useLiveQuery(
    session => session.names.getConversationTitle(conversationId),
    [conversationId],
  );
  useScreenCaptureBlock(useIsFocused());
  const ItemList = kind === 'photo' ? ChatPhotoGrid : ChatDocumentList;
  return (
    <Screen testID="chat-photos-screen">
      <StackHeader title={title} onBack={navigation.goBack} />
      {selection ? (
        <SelectionBar selection={selection} />
      ) : (
        <View style={styles.toolbar}>
          <View style={styles.filters}>
            <ChipRow label={t('vault.filterLabel')}>
              {VAULT_ITEM_KINDS.map(option => (
                <Chip
                  key={option}
                  label={t(`vault.filters.${option}`)}
                  isSelected={option === kind}
                  onPress={() => setKind(option)}
                />
              ))}
            </ChipRow>
          </View>
          <CompactTextScope>
            <Button
              variant="text"
              size="small"
              label={t('vault.select')}
              onPress={startSelection}
            />
          </CompactTextScope>
        </View>
      )}
      <ItemList conversationId={conversationId} selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  filters: { flex: 1 },
});
