import Eraser from 'lucide-react-native/icons/eraser';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Users from 'lucide-react-native/icons/users';
import { t } from '../../i18n';
import { Button, Card, FormPage, Notice, Row } from '../../ui';
import { TransferAbortNotice } from './TransferAbortNotice';

interface TransferIntroductionProps {
  errorText: string | null;
  onStart: () => void;
  onBack: () => void;
}

export function TransferIntroduction({
  errorText,
  onStart,
  onBack,
}: TransferIntroductionProps) {
  return (
    <FormPage
      title={t('transfer.title')}
      description={t('transfer.introduction')}
      onBack={onBack}
      footer={<Button label={t('transfer.start')} onPress={onStart} />}
    >
      {errorText ? (
        <Notice
          tone="danger"
          title={t('transfer.startFailureTitle')}
          text={errorText}
        />
      ) : (
        <TransferAbortNotice />
      )}
      <Card hasMargin={false}>
        <Row
          icon={PackageCheck}
          iconColor="green"
          title={t('transfer.contentTitle')}
          subtitle={t('transfer.contentText')}
        />
        <Row
          icon={Users}
          iconColor="blue"
          title={t('transfer.colleaguesTitle')}
          subtitle={t('transfer.colleaguesText')}
        />
        <Row
          icon={Eraser}
          iconColor="violet"
          title={t('transfer.erasureTitle')}
          subtitle={t('transfer.erasureText')}
        />
      </Card>
    </FormPage>
  );
}
