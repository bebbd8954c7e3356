import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Button, Checkbox, FormPage, useAndroidBack } from '../../ui';

export function ForgotPinPage({ onBack }: { onBack: () => void }) {
  const { sessionManager } = useServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  useAndroidBack(true, onBack);

  return (
    <FormPage
      title={t('lock.forgotPinTitle')}
      description={t('lock.forgotPinBody')}
      onBack={onBack}
      footer={
        <>
          <Button
            variant="danger"
            label={t('lock.eraseAndRestart')}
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
