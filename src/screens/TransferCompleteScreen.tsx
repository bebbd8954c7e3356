import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { EmptyState, Screen } from '../ui';

/** Shown before Lock, because the device may have been left alone during the transfer. */
export function TransferCompleteScreen() {
  const { deviceTransfer } = useServices();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleCheck}
          title={t('transfer.completeTitle')}
          body={t('transfer.completeBody')}
          action={{
            label: t('transfer.completeAction'),
            onPress: deviceTransfer.dismissOutcome,
          }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
