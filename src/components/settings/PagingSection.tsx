import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { RouteOutput } from '@wardline/protocol';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Card, Row, SectionLabel, showToast } from '../../ui';

const QUERY_KEY = ['pagingSettings'];

function PagingRows({ isEnabled, channels }: RouteOutput<'getPaging'>) {
  const { paging } = useSession();
  const queryClient = useQueryClient();
  const lastChannel = channels.includes('voice') ? 'voice' : 'sms';
  const switchMutation = useMutation({
    mutationFn: () => paging.setPagingEnabled(!isEnabled),
    onSuccess: settings => queryClient.setQueryData(QUERY_KEY, settings),
    onError: showErrorToast,
  });
  const testMutation = useMutation({
    mutationFn: () => paging.sendTestAlert(),
    onSuccess: () =>
      showToast({
        tone: 'success',
        text: t(`paging.settings.${lastChannel}TestRequested`),
      }),
    onError: showErrorToast,
  });
  if (channels.length === 0) {
    return (
      <Row icon={MessageSquareText} title={t('paging.settings.unavailable')} />
    );
  }
  return (
    <>
      <Row
        icon={MessageSquareText}
        iconColor="green"
        title={t(`paging.settings.${lastChannel}Switch`)}
        subtitle={
          isEnabled
            ? t('paging.settings.switchSubtitle')
            : t('paging.settings.disabledSubtitle')
        }
        control="switch"
        isChecked={isEnabled}
        isLoading={switchMutation.isPending}
        onPress={() => switchMutation.mutate()}
      />
      <Row
        icon={BellRing}
        iconColor="amber"
        title={t('paging.settings.test')}
        hasChevron={false}
        isDisabled={!isEnabled}
        isLoading={testMutation.isPending}
        onPress={() => testMutation.mutate()}
      />
    </>
  );
}

/** The server holds the switch, because it applies while the app is closed. */
export function PagingSection() {
  const { paging } = useSession();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => paging.getPagingSettings(),
  });
  return (
    <>
      <SectionLabel>{t('paging.settings.section')}</SectionLabel>
      <Card>
        {data ? (
          <PagingRows {...data} />
        ) : (
          <Row
            icon={MessageSquareText}
            title={t(`paging.settings.${isError ? 'loadFailed' : 'loading'}`)}
            subtitle={
              isError ? t('paging.settings.loadFailedSubtitle') : undefined
            }
            hasChevron={false}
            isLoading={isFetching}
            onPress={() => void refetch()}
          />
        )}
      </Card>
    </>
  );
}
