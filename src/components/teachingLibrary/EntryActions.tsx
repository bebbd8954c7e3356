import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../hooks/errorToasts';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button, Notice, showToast } from '../../ui';
import type { LibraryItem } from './useTeachingCases';

function getRemovalLabel({ teachingCase, canAccept }: LibraryItem): string {
  if (!teachingCase) {
    return t('teachingLibrary.remove');
  }
  return canAccept
    ? t('teachingLibrary.decline')
    : t('teachingLibrary.withdraw');
}

export function EntryActions({ item }: { item: LibraryItem }) {
  const { teachingLibrary } = useSession();
  const navigation = useMainNavigation();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const acceptance = useMutation({
    mutationFn: () => teachingLibrary.acceptEntry(item),
    onSuccess: () =>
      showToast({ tone: 'success', text: t('teachingLibrary.accepted') }),
    onError: showErrorToast,
  });

  const requestWithdrawal = () =>
    requestChange({
      key: item.entryId,
      confirmation: {
        ...t('teachingLibrary.withdrawConfirmation', { returnObjects: true }),
        isDestructive: true,
      },
      async submitChange() {
        await teachingLibrary.withdrawEntry(item);
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
      successText: t('teachingLibrary.withdrawn'),
    });

  return (
    item.canWithdraw && (
      <View style={styles.actions}>
        {item.canAccept && item.teachingCase && (
          <>
            <Notice tone="warning" text={t('teachingLibrary.reviewNote')} />
            <Button
              label={t('teachingLibrary.accept')}
              isLoading={acceptance.isPending}
              onPress={() => acceptance.mutate()}
            />
          </>
        )}
        <Button
          variant="dangerSecondary"
          label={getRemovalLabel(item)}
          isLoading={pendingKey !== null}
          onPress={requestWithdrawal}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.cardMargin },
});
