import { useQuery } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { CurrentPinPrompt } from '../components/lock/CurrentPinPrompt';
import type { RecordOptions } from '../components/recordExport/recordContent';
import { RecordOptionsForm } from '../components/recordExport/RecordOptionsForm';
import { useRecordExport } from '../components/recordExport/useRecordExport';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useServices, useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import {
  buildSummary,
  RecordTooLargeError,
} from '../services/features/recordExport/recordExport';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  showToast,
  StackHeader,
} from '../ui';

const OUTCOME_TONES = {
  shared: 'success',
  unannounced: 'warning',
  cancelled: 'info',
} as const;

export function RecordExportScreen({
  navigation,
  route: { params: scope },
}: MainScreenProps<'RecordExport'>) {
  const { appLock } = useServices();
  const session = useSession();
  const exportRecord = useRecordExport(scope);
  const isAllowed = useLiveQuery(
    ({ getPolicy }) => getPolicy().isExportAllowed,
    [],
  );
  const [step, setStep] = useState<'options' | 'pinCode' | 'exporting'>(
    'options',
  );
  const [options, setOptions] = useState<RecordOptions>({
    enteredReference: '',
    hasPhotos: false,
  });
  const [errorText, setErrorText] = useState<string | null>(null);
  const summaryQuery = useQuery({
    queryKey: ['recordSummary', scope],
    queryFn: () => buildSummary(session, scope),
    gcTime: 0,
  });

  async function runExport(): Promise<void> {
    setStep('exporting');
    setErrorText(null);
    try {
      const outcome = await exportRecord(options);
      showToast({
        tone: OUTCOME_TONES[outcome],
        text: t(`recordExport.outcomes.${outcome}`),
      });
      if (outcome !== 'cancelled' && navigation.isFocused()) {
        const { messageIds, ...timeline } = scope;
        navigation.popTo('Conversation', {
          ...timeline,
          exportedMessageIds: messageIds,
        });
      }
    } catch (error) {
      if (error instanceof RecordTooLargeError) {
        setErrorText(t('recordExport.tooLarge'));
      } else {
        session.scheduler.reportUnexpectedError(error);
        setErrorText(getErrorText(error));
      }
    } finally {
      setStep('options');
    }
  }

  async function checkPinCode(pinCode: string) {
    const result = await appLock.checkPinCode(pinCode);
    if (result.isCorrect && navigation.isFocused()) {
      void runExport();
    }
    return result;
  }

  const renderPage = (content: ReactNode) => (
    <Screen>
      <StackHeader title={t('recordExport.title')} onBack={navigation.goBack} />
      {content}
    </Screen>
  );

  const summary = summaryQuery.data;
  if (!isAllowed) {
    return renderPage(
      <EmptyState
        icon={FileX}
        title={t('recordExport.notAllowedTitle')}
        body={t('recordExport.notAllowedBody')}
      />,
    );
  }
  if (!summary) {
    return renderPage(
      summaryQuery.isError ? (
        <ErrorState
          body={getErrorText(summaryQuery.error)}
          onRetry={summaryQuery.refetch}
        />
      ) : (
        <LoadingState />
      ),
    );
  }
  if (summary.scope === 'selection' && summary.entries.length === 0) {
    return renderPage(
      <EmptyState
        icon={FileX}
        title={t('recordExport.emptyTitle')}
        body={t('recordExport.emptyBody')}
      />,
    );
  }
  switch (step) {
    case 'options':
      return (
        <RecordOptionsForm
          conversationId={scope.conversationId}
          summary={summary}
          options={options}
          errorText={errorText}
          onChange={setOptions}
          onSubmit={() => setStep('pinCode')}
          onBack={navigation.goBack}
        />
      );
    case 'pinCode':
      return renderPage(
        <CurrentPinPrompt
          title={t('recordExport.pinTitle')}
          onSubmit={checkPinCode}
        />,
      );
    case 'exporting':
      return renderPage(<LoadingState label={t('recordExport.creating')} />);
  }
}
