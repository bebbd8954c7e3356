import { useOpenCaseForm } from '../components/cases/useOpenCaseForm';
import { ChatPicker } from '../components/chats/ChatPicker';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { Screen, StackHeader } from '../ui';

export function NewCaseRecipientScreen({
  navigation,
}: MainScreenProps<'NewCaseRecipient'>) {
  const openCaseForm = useOpenCaseForm('replace');
  return (
    <Screen testID="new-case-recipient-screen">
      <StackHeader
        title={t('caseForm.chooseChat')}
        onBack={navigation.goBack}
      />
      <ChatPicker onSelect={openCaseForm} />
    </Screen>
  );
}
