import Smartphone from 'lucide-react-native/icons/smartphone';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import {
  Button,
  Card,
  FormPage,
  Notice,
  Row,
  Spinner,
  useConfirmation,
} from '../../ui';
import { TransferProgressCard } from './TransferProgressCard';
import { TransferRetryNotice } from './TransferRetryNotice';

interface TransferStatusPageProps {
  /** Only while the source's session is still open. */
  onBack?: () => void;
}

/** For both devices. It shows none of the account's data, so it needs no PIN code. */
export function TransferStatusPage({ onBack }: TransferStatusPageProps) {
  const { deviceTransfer } = useServices();
  const { colors } = useTheme();
  const requestConfirmation = useConfirmation();
  const { step, retryCause } = useAppSelector(state => state.transfer);
  const isWaiting = step.kind === 'awaitingConfirmation';
  const activity = step.kind === 'cancelling' ? 'cancelling' : 'connecting';

  async function confirmCancellation() {
    if (
      await requestConfirmation(
        t('transfer.cancelConfirmation', { returnObjects: true }),
      )
    ) {
      deviceTransfer.cancelTransfer();
    }
  }

  return (
    <FormPage
      title={t(isWaiting ? 'transfer.waitTitle' : 'transfer.progressTitle')}
      description={t(
        isWaiting ? 'transfer.waitDescription' : 'transfer.progressDescription',
      )}
      onBack={onBack}
      footer={
        <Button
          variant="text"
          label={t('transfer.cancel')}
          isDisabled={step.kind === 'cancelling'}
          onPress={confirmCancellation}
        />
      }
    >
      <TransferRetryNotice />
      {step.kind === 'copying' ? (
        <TransferProgressCard {...step} isPaused={retryCause !== null} />
      ) : (
        <Card hasMargin={false}>
          {isWaiting && (
            <Row
              icon={Smartphone}
              iconColor="blue"
              title={step.deviceName}
              subtitle={t('transfer.thisPhone')}
            />
          )}
          <Row
            title={t(`transfer.${isWaiting ? 'waiting' : activity}`)}
            trailing={<Spinner color={colors.accent} />}
          />
        </Card>
      )}
      {onBack && step.kind === 'copying' && !retryCause && (
        <Notice text={t('transfer.keepWorking')} />
      )}
    </FormPage>
  );
}
