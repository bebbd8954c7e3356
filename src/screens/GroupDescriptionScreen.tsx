import { countCodePoints, trimInput } from '@wardline/protocol';
import { MAX_GROUP_DESCRIPTION_LENGTH } from '@wardline/protocol/payloads/groupSettings';
import { useEffect, useState } from 'react';
import { useGroupSettings } from '../components/groups/useGroupSettings';
import { saveOrShowError } from '../hooks/errorToasts';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { Button, FormPage, TextField } from '../ui';

export function GroupDescriptionScreen({
  navigation,
  route,
}: MainScreenProps<'GroupDescription'>) {
  const { conversationId } = route.params;
  const { composer } = useSession();
  const currentDescription = useGroupSettings(conversationId).description;
  const [text, setText] = useState(currentDescription);
  const [isSaved, setIsSaved] = useState(false);
  const description = trimInput(text);
  const isChanged = description !== currentDescription;
  useDiscardGuard(
    isChanged && !isSaved,
    t('groupSettings.discardConfirmation', { returnObjects: true }),
  );
  // Runs after the render that releases the guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveDescription(): void {
    if (isChanged) {
      composer.sendAction(conversationId, {
        kind: 'set_description',
        description,
      });
    }
    setIsSaved(true);
  }

  return (
    <FormPage
      headerTitle={t('groupSettings.editDescription')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={
            countCodePoints(description) > MAX_GROUP_DESCRIPTION_LENGTH
          }
          onPress={() => saveOrShowError(saveDescription)}
        />
      }
      testID="group-description-screen"
    >
      <TextField
        label={t('groupSettings.description')}
        placeholder={t('groupSettings.descriptionPlaceholder')}
        hint={t('groupSettings.descriptionHint')}
        value={text}
        onChangeText={setText}
        characterLimit={MAX_GROUP_DESCRIPTION_LENGTH}
        multiline
        autoFocus
      />
    </FormPage>
  );
}
