import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import {
  getGroupTitleError,
  normalizeGroupTitle,
} from '../../services/infrastructure/e2ee/groupTitle';
import { spacing } from '../../theme';
import { Button, InlineError } from '../../ui';
import { GroupNameField } from '../groups/GroupNameField';

interface RenameFormProps {
  conversationId: string;
  currentTitle: string;
  onClose: () => void;
}

export function RenameForm({
  conversationId,
  currentTitle,
  onClose,
}: RenameFormProps) {
  const { groups } = useSession();
  const [title, setTitle] = useState(currentTitle);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => groups.renameGroup(conversationId, title),
    onSuccess: onClose,
  });
  const isChanged = normalizeGroupTitle(title) !== currentTitle;
  useDiscardGuard(
    isChanged,
    t('groups.discardNameConfirmation', { returnObjects: true }),
  );

  function submitTitle(): void {
    setWasSubmitted(true);
    if (!isChanged) {
      onClose();
    } else if (!isPending && !getGroupTitleError(title)) {
      mutate();
    }
  }

  return (
    <View style={styles.form}>
      <GroupNameField
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        readOnly={isPending}
        wasSubmitted={wasSubmitted}
      />
      <InlineError text={error && getErrorText(error)} />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="small"
          isDisabled={isPending}
          onPress={onClose}
        />
        <Button
          label={t('common.save')}
          size="small"
          isLoading={isPending}
          onPress={submitTitle}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignSelf: 'stretch', gap: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
