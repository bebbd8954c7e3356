import { useIsFocused } from '@react-navigation/native';
import { MAX_PHOTO_COUNT } from '@wardline/protocol';
import Forward from 'lucide-react-native/icons/forward';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { deleteVaultItems } from '../../services/features/vault/vaultItems';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText, IconButton, showToast, useAndroidBack } from '../../ui';
import type { VaultSelection } from './useVaultSelection';

export function SelectionBar({ selection }: { selection: VaultSelection }) {
  const { items, endSelection } = selection;
  const { colors } = useTheme();
  const session = useSession();
  const navigation = useMainNavigation();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const count = items.length;
  const isDisabled = count === 0 || pendingKey !== null;
  useAndroidBack(useIsFocused(), endSelection);

  /** The next screen names one case, so photos of several cases are rejected. */
  function sendPhotos(): void {
    const [firstRef, ...otherRefs] = items;
    const caseKeys = new Set(
      items.map(item => {
        const message = session.timelineReader.getMessage(item);
        return (
          message &&
          (session.payloads.getOwningThreadId(message) ??
            JSON.stringify(message.forwardedFrom?.caseName))
        );
      }),
    );
    if (count > MAX_PHOTO_COUNT || items.some(item => item.kind !== 'photo')) {
      const text = t('vault.sendLimit', { limit: MAX_PHOTO_COUNT });
      showToast({ tone: 'info', text });
    } else if (caseKeys.size > 1) {
      showToast({ tone: 'info', text: t('vault.sendOneCase') });
    } else if (firstRef) {
      endSelection();
      navigation.navigate('PhotoRecipient', {
        photoRefs: [firstRef, ...otherRefs],
      });
    }
  }

  const deleteItems = () =>
    requestChange({
      key: 'delete',
      confirmation: {
        title: t('vault.deleteTitle', { count }),
        body: t('vault.deleteBody', { count }),
        confirmLabel: t('vault.deleteConfirm', { count }),
        isDestructive: true,
      },
      submitChange: () => deleteVaultItems(session, items).then(endSelection),
      successText: t('vault.deleted', { count }),
    });

  return (
    <View style={styles.bar}>
      <IconButton
        icon={X}
        label={t('vault.endSelection')}
        onPress={endSelection}
      />
      <AppText
        aria-live="polite"
        weight="700"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.count}
      >
        {t('vault.selectedCount', { count })}
      </AppText>
      <IconButton
        icon={Forward}
        label={t('photoViewer.sendToChat')}
        isDisabled={isDisabled}
        onPress={sendPhotos}
      />
      <IconButton
        icon={Trash}
        color={colors.dangerText}
        label={t('vault.deleteSelected')}
        isDisabled={isDisabled}
        onPress={deleteItems}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
  },
  count: { flex: 1, marginStart: spacing.xs },
});
