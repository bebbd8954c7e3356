import { CaseForm } from '../components/cases/CaseForm';
import type { MainScreenProps } from '../navigation/types';

export function NewCaseScreen({
  navigation,
  route,
}: MainScreenProps<'NewCase'>) {
  return (
    <CaseForm
      conversationId={route.params.conversationId}
      onBack={navigation.goBack}
    />
  );
}
