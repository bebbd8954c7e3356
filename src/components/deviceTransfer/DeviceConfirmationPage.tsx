import Smartphone from 'lucide-react-native/icons/smartphone';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, Card, FormPage, Row } from '../../ui';
import { TransferRetryNotice } from './TransferRetryNotice';

interface DeviceConfirmationPageProps {
  deviceName: string;
  onBack: () => void;
}

export function DeviceConfirmationPage({
  deviceName,
  onBack,
}: DeviceConfirmationPageProps) {
  const { deviceTransfer } = useServices();
  return (
    <FormPage
      title={t('transfer.confirmTitle')}
      description={t('transfer.confirmDescription')}
      onBack={onBack}
      footer={
        <>
          <Button
            label={t('transfer.confirm')}
            onPress={deviceTransfer.confirmDevice}
          />
          <Button
            variant="text"
            label={t('transfer.reject')}
            onPress={deviceTransfer.cancelTransfer}
          />
        </>
      }
    >
      <TransferRetryNotice />
      <Card hasMargin={false}>
        <Row
          icon={Smartphone}
          iconColor="blue"
          title={deviceName}
          subtitle={t('transfer.newPhone')}
        />
      </Card>
    </FormPage>
  );
}
