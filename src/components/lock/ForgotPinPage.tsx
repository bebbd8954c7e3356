import { useState } from 'react';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, Checkbox, FormPage, useAndroidBack } from '../../ui';

export function ForgotPinPage({ onBack }: { onBack: () => void }) {
  const { sessionManager } = useServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const isReadOnly = useIsReadOnly();
  useAndroidBack(true, onBack);

  return (
    <FormPage
      title={t('lock.forgotPinTitle')}
      description={
        isReadOnly ? t('lock.forgotPinReadOnlyBody') : t('lock.forgotPinBody')
      }
      onBack={onBack}
      footer={
        <>
          <Button
            variant="danger"
            label={isReadOnly ? t('app.eraseData') : t('lock.eraseAndRestart')}
            isDisabled={!isAcknowledged}
            onPress={() => sessionManager.signOut('forgot_pin')}
          />
          <Button
            variant="secondary"
            label={t('lock.backToPin')}
            onPress={onBack}
          />
        </>
      }
    >
      <Checkbox
        label={t('lock.understandErasure')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </FormPage>
  );
}
