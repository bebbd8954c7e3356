import { StyleSheet, View } from 'react-native';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { splitTransferCode } from '../../services/features/deviceTransfer/transferCode';
import { spacing } from '../../theme';
import { AppText, Button, Card, FormPage, Notice } from '../../ui';
import { TransferRetryNotice } from './TransferRetryNotice';

interface TransferCodePageProps {
  code: string;
  onBack: () => void;
}

export function TransferCodePage({ code, onBack }: TransferCodePageProps) {
  const { deviceTransfer } = useServices();
  useScreenCaptureBlock(true);
  return (
    <FormPage
      title={t('transfer.codeTitle')}
      description={t('transfer.codeDescription')}
      onBack={onBack}
      footer={
        <Button
          variant="text"
          label={t('transfer.cancel')}
          onPress={deviceTransfer.cancelTransfer}
        />
      }
    >
      <TransferRetryNotice />
      <Card
        isPadded
        hasMargin={false}
        role="group"
        aria-label={t('transfer.codeLabel')}
      >
        <View style={styles.groups}>
          {splitTransferCode(code).map((digits, index) => (
            <AppText
              key={index}
              variant="codeDigit"
              align="center"
              hasTabularNumerals
              style={styles.group}
            >
              {digits}
            </AppText>
          ))}
        </View>
      </Card>
      <Notice tone="warning" text={t('transfer.codeWarning')} />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexGrow: 1, minWidth: '33%', padding: spacing.xs },
});
