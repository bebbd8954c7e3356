import { useIsFocused } from '@react-navigation/native';
import FileOutput from 'lucide-react-native/icons/file-output';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Button, IconButton, useAndroidBack } from '../../ui';
import type { MessageSelection } from './useMessageSelection';

interface SelectionBarProps {
  timeline: TimelineRef;
  selection: MessageSelection;
}

/** Replaces the composer. */
export function SelectionBar({ timeline, selection }: SelectionBarProps) {
  const navigation = useMainNavigation();
  const { messageIds, endSelection } = selection;
  useAndroidBack(useIsFocused(), endSelection);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={X}
        variant="filled"
        label={t('recordExport.cancelSelection')}
        onPress={endSelection}
      />
      <AppText variant="rowTitle" aria-live="polite" style={styles.count}>
        {messageIds.length > 0
          ? t('recordExport.selectedCount', { count: messageIds.length })
          : t('recordExport.selectionHint')}
      </AppText>
      <Button
        size="medium"
        icon={FileOutput}
        label={t('recordExport.exportSelection')}
        isDisabled={messageIds.length === 0}
        onPress={() =>
          navigation.navigate('RecordExport', { ...timeline, messageIds })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  count: { flex: 1 },
});
